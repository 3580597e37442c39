name: Safety
position: 80
tile: orange
tasks: []
