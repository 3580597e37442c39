name: Grounds
position: 210
tile: green
tasks: []
