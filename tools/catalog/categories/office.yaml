name: Office
position: 180
tile: blue
tasks: []
