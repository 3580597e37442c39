name: Warehouse
position: 190
tile: purple
tasks: []
