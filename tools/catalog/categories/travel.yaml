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
          - wall-clock 14 16 24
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
