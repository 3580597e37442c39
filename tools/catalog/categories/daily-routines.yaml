name: Daily routines
position: 140
tile: pink
tasks: []
