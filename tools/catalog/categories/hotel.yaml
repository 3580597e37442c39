name: Hotel
position: 200
tile: orange
tasks: []
