name: Money and shopping
position: 90
tile: green
tasks: []
