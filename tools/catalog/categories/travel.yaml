name: Travel
position: 100
tile: yellow
tasks:
  - key: catch-the-bus
    title: Catch the bus
    spoken_text: Time to catch the bus.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [transit, ride, bus stop, commute, transportation]
    person: kai
    picture:
      - city-bus 39 54 76
      - bus-stop 86 42 70
      - figure-wave 78 68 62 flip
    steps:
      - text: Get your bus pass.
        picture:
          - hand-give 68 58 62
          - bus-pass -18 -6 66 held
      - text: Walk to the bus stop.
        picture:
          - figure-walk 30 54 90
          - bus-stop 78 50 98
          - arrow-right 60 72 22
      - text: Wait on the sidewalk, away from the curb.
        picture:
          - sidewalk 50 52 100
          - bus-stop 70 46 88
          - figure-stand 38 50 82
          - timer 14 16 24
      - text: Check that it is your bus.
        picture:
          - city-bus 66 36 66
          - bust 24 72 56 face=look
          - gaze-line 52 64 24 rotate=-30
          - check 86 72 22
      - text: Get on when the bus stops.
        picture:
          - city-bus 50 36 98
          - figure-walk 47 66 66
          - arrow-up 76 75 32 rotate=25
      - text: Tap your pass on the reader.
        picture:
          - fare-reader 30 50 90
          - hand-give 76 58 46
          - bus-pass -14 -3 42 held
      - text: Sit down in a seat.
        picture:
          - bus-seat 50 50 100
          - figure-seated 50 50 100

  - key: get-off-the-bus
    title: Get off the bus
    spoken_text: Get ready to get off the bus.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [bus stop, exit, transit, arrive, stop button]
    person: nia
    picture:
      - city-bus 37 52 72
      - figure-walk 80 60 66
      - arrow-curved 62 20 30
    steps:
      - text: Watch for your stop.
        picture:
          - bus-seat 50 50 100
          - figure-seated 50 50 100 face=look
          - bus-stop 66 30 44
      - text: Press the stop button.
        picture:
          - bus-stop-button 40 50 96
          - hand-press 64 77 44
      - text: Stay seated until the bus stops.
        picture:
          - bus-seat 44 54 88
          - figure-seated 44 54 88
          - timer 82 20 32
      - text: Take all your things.
        picture:
          - bus-seat 62 58 76 flip
          - figure-hold 28 52 94
          - emoji:backpack 6 10 36 held
      - text: Step down onto the sidewalk.
        picture:
          - sidewalk 50 52 100
          - city-bus 34 54 66
          - figure-walk 78 58 70 face=down
          - arrow-curved 56 20 28

  - key: cross-the-street
    title: Cross the street
    spoken_text: Cross the street at the crosswalk.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [crosswalk, road, traffic, pedestrian, walk signal]
    person: emma
    picture:
      - street-crossing 50 50 100
      - figure-walk 46 48 82
      - walk-signal 83 24 40
    steps:
      - text: Stop at the curb.
        picture:
          - street-crossing 50 50 100
          - figure-stand 15 46 74 face=neutral
          - wait-signal 76 26 46
      - text: Press the crossing button.
        picture:
          - crosswalk-button 40 48 92
          - hand-press 62 79 42 rotate=-10
      - text: Wait for the walk signal.
        picture:
          - walk-signal 70 38 70
          - bust 24 72 56 face=look
      - text: Look left, right, and left again.
        picture:
          - bust 50 68 64 face=look
          - arrow-both 50 22 30
          - passenger-car 17 22 30 color=red
          - passenger-car 83 22 30 flip
      - text: Check that the cars have stopped.
        picture:
          - street-crossing 50 50 100
          - passenger-car-front 52 44 44 color=red
          - figure-stand 15 48 74 face=look
          - check 84 20 26
      - text: Walk across in the crosswalk.
        picture:
          - street-crossing 50 50 100
          - figure-walk 46 48 82
          - arrow-right 80 36 30

  - key: ride-in-a-car
    title: Ride in a car
    spoken_text: Time to ride in the car.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [seat belt, buckle up, passenger, drive, trip]
    person: leo
    picture:
      - passenger-car 50 48 100 color=blue
      - bust 0 3 28 held
    steps:
      - text: Open the car door on the side away from traffic.
        picture:
          - passenger-car-open 50 46 96
          - hand-hold 76 58 34
          - arrow-curved 60 13 24
      - text: Get in the car.
        picture:
          - passenger-car-open 56 52 86
          - figure-walk 20 60 70
          - arrow-right 42 56 22
      - text: Close the door.
        picture:
          - passenger-car-open 50 52 98
          - bust 39 48 26
          - arrow-left 76 18 30
      - text: Buckle your seat belt.
        picture:
          - bust-in-seat-belt 36 64 72
          - seat-belt-buckle 74 16 48
      - text: Keep your seat belt on until the car is parked.
        picture:
          - bust-in-seat-belt 46 52 96
          - check 86 16 24

  - key: take-the-train
    title: Take the train
    spoken_text: Time to take the train.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [subway, metro, rail, station, commute]
    person: omar
    picture:
      - commuter-train 56 40 84
      - train-platform 50 54 92
      - figure-stand 18 62 68
    steps:
      - text: Get your train ticket.
        picture:
          - hand-give 70 58 56
          - train-ticket -20 -6 66 held
      - text: Wait behind the yellow line.
        picture:
          - commuter-train 64 38 66
          - train-platform 50 50 100
          - figure-stand 22 58 74
          - timer 18 13 22
      - text: Check that it is your train.
        picture:
          - commuter-train 64 36 68
          - bust 24 72 56 face=look
          - gaze-line 52 68 22 rotate=-30
          - check 86 76 22
      - text: Step on after other people get off.
        picture:
          - commuter-train-open 50 44 94
          - figure-walk 42 64 66
          - arrow-up 70 84 26 rotate=-35
      - text: Sit down or hold on to a pole.
        picture:
          - bus-seat 50 50 100
          - figure-seated 50 50 100
      - text: Get off at your station.
        picture:
          - commuter-train-open 42 38 78
          - train-platform 50 50 100
          - figure-walk 58 60 70
          - arrow-right 84 82 22

  - key: meet-ride
    title: Meet your ride
    spoken_text: Time to meet your ride.
    age: [adult, older_adult]
    setting: home
    synonyms: [paratransit, van, taxi, pickup, driver, shuttle]
    person: walter
    picture:
      - ride-van 38 56 74
      - bust 0 1 16 held partner
      - figure-wave 84 58 72 flip
    steps:
      - text: Get your phone, keys, and bag.
        picture:
          - emoji:backpack 50 62 62
          - smartphone 16 30 46
          - key-bunch 82 28 42
      - text: Wait at your pickup spot.
        picture:
          - sidewalk 50 52 100
          - emoji:house 28 54 52
          - figure-stand 66 52 80
          - timer 86 16 24
      - text: Check that it is your driver.
        picture:
          - ride-van 60 34 76
          - bust 0 1 17 held partner
          - bust 22 74 52 face=look
          - check 80 80 28
      - text: Tell the driver your name.
        picture:
          - bust 24 69 62 face=talk
          - bust 77 69 62 partner outfit=vest
          - speech-bubble 52 21 42
          - name-sticker 0 0 27 held
      - text: Buckle your seat belt.
        picture:
          - bust-in-seat-belt 36 64 72
          - seat-belt-buckle 74 16 48

  - key: ride-a-bike
    title: Ride a bike
    spoken_text: Time to ride your bike.
    age: [child, teen, adult]
    setting: home
    synonyms: [bicycle, cycling, helmet, pedal, exercise]
    person: kai
    picture:
      - figure-on-bike 50 49 98
    steps:
      - text: Buckle your helmet.
        picture:
          - bust 46 54 92
          - bike-helmet 46 54 92
          - arrow-down 86 22 26
      - text: Check the tires and brakes.
        picture:
          - bike 48 26 94
          - hand-pinch 78 76 36 rotate=40
          - check 84 16 24
      - text: Look both ways for cars.
        picture:
          - figure-on-bike 50 64 68 face=look
          - arrow-both 50 16 30
          - passenger-car 17 24 30 color=red
          - passenger-car 83 24 30 flip
      - text: Ride on the bike path.
        picture:
          - park-path 50 50 100
          - figure-on-bike 42 54 76
      - text: Squeeze the brakes to stop.
        picture:
          - figure-on-bike 42 56 82
          - highlight-ring 56 52 24
          - wait-signal 83 22 36

  - key: use-an-elevator
    title: Use an elevator
    spoken_text: Time to take the elevator.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [lift, floor, upstairs, downstairs, building]
    person: priya
    picture:
      - elevator-open 50 50 98
      - figure-wheelchair 52 63 68
    steps:
      - text: Press the up or down button.
        picture:
          - elevator-call-buttons 38 50 94
          - hand-press 62 52 52
      - text: Wait for the doors to open.
        picture:
          - elevator-closed 66 54 76
          - figure-wheelchair 25 66 62
          - timer 18 18 26
      - text: Go in after other people come out.
        picture:
          - elevator-open 63 52 86
          - figure-wheelchair 26 65 64
          - arrow-right 64 60 28
      - text: Press the button for your floor.
        picture:
          - elevator-floor-buttons 38 50 96
          - hand-press 65 68 52
      - text: Go out when you reach your floor.
        picture:
          - elevator-open 37 52 86
          - figure-wheelchair 68 65 64
          - arrow-right 87 48 22

  - key: pack-a-suitcase
    title: Pack a suitcase
    spoken_text: Time to pack your suitcase.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [luggage, trip, vacation, overnight bag, packing]
    person: anna
    picture:
      - suitcase-unzipped 66 68 62 color=purple
      - folded-clothes 0 -2 36 held
      - figure-hold 24 52 92
      - shirt 12 -8 32 held
    steps:
      - text: Open your suitcase.
        picture:
          - suitcase-unzipped 44 56 82 color=purple
          - arrow-up 89 32 26
      - text: Put in your clothes.
        picture:
          - suitcase-unzipped 50 62 76 color=purple
          - folded-clothes 0 -6 50 held
          - arrow-down 50 14 24
      - text: Put in your socks and underwear.
        picture:
          - suitcase-unzipped 50 70 60 color=purple
          - emoji:socks 20 24 38
          - underwear 79 24 38
          - arrow-down 50 28 24
      - text: Put in your toothbrush and toothpaste.
        picture:
          - suitcase-unzipped 50 70 60 color=purple
          - toothbrush 30 14 52
          - toothpaste 30 32 48
          - arrow-down 68 26 28
      - text: Zip the suitcase closed.
        picture:
          - suitcase-zipped 44 54 84 color=purple
          - hand-pinch 73 63 44
          - arrow-right 74 16 28
