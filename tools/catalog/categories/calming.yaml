name: Calming down
position: 130
tile: blue
tasks: []
