name: Hygiene
position: 10
tile: blue
tasks:
  - key: brush-teeth
    title: Brush teeth
    spoken_text: Time to brush your teeth.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [tooth, toothbrush, toothpaste, dental]
    person: sam
    picture:
      - bust-hand-at-mouth 50 50 100 face=grin
      - toothbrush -7 -1 46 held
      - suds 24 52 16
    steps:
      - text: Wet your toothbrush.
        picture:
          - faucet-running 36 46 88
          - toothbrush 59 80 72
      - text: Put toothpaste on the brush.
        picture:
          - toothpaste 30 33 62 rotate=42
          - toothbrush 63 79 70
      - text: Brush all your teeth.
        picture:
          - bust-hand-at-mouth 46 50 100 face=grin
          - toothbrush -9 -1 46 held
          - arrow-both 84 28 28
          - suds 35 54 13
      - text: Spit in the sink.
        picture:
          - bust 50 31 62 face=blow
          - sink-basin 50 70 84
          - drops 50 46 17
      - text: Rinse your toothbrush.
        picture:
          - faucet-running 30 42 80
          - hand-grip 78 74 46
          - toothbrush -24 -2 68 held
          - suds 26 82 24

  - key: wash-hands
    title: Wash hands
    spoken_text: Time to wash your hands.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [soap, sink, germs, clean hands, handwashing]
    person: nia
    picture:
      - faucet-running 49 35 68
      - hands-rub 50 67 64
      - suds 76 50 26
      - suds 26 58 20
    steps:
      - text: Turn on the water.
        picture:
          - faucet-running 48 64 98
          - hand-hold 51 21 50
          - arrow-circular 78 56 30
      - text: Wet your hands.
        picture:
          - hands-open 50 68 64
          - faucet-running 49 37 72
      - text: Put soap on your hands.
        picture:
          - soap-pump 73 52 80
          - hand-palm-up 29 60 56 flip
          - suds -6 -8 26 held
      - text: Rub your hands together for 20 seconds.
        picture:
          - hands-rub 44 56 84
          - suds 42 38 36
          - timer 83 18 32
      - text: Rinse off the soap.
        picture:
          - hands-rub 50 66 62
          - faucet-running 49 37 72
          - drops 85 70 22
          - drops 15 70 20
      - text: Turn off the water.
        picture:
          - faucet 42 62 78
          - hand-hold 54 31 52
          - arrow-circular 85 70 26 flip
      - text: Dry your hands.
        picture:
          - towel 46 42 84
          - hands-rub 58 68 60

  - key: take-a-shower
    title: Take a shower
    spoken_text: Time to take a shower.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [bathe, wash, body, bath]
    person: marcus
    picture:
      - shower-spray 50 50 100
      - bust-hand-at-chest 52 66 68 outfit=bare face=calm
      - suds 34 82 24
      - suds 76 74 16
    steps:
      - text: Turn on the water.
        picture:
          - shower-spray 42 44 84
          - shower-handle 48 77 38
          - hand-hold 66 82 40
      - text: Check that the water is warm, not hot.
        picture:
          - shower-spray 44 50 96
          - hand-palm-up 52 66 66
          - emoji:thermometer 84 28 36
      - text: Take off your clothes.
        picture:
          - bust-show 38 58 80 outfit=bare
          - shirt 6 12 42 held color=orange rotate=15
      - text: Wash your body with soap.
        picture:
          - bust-hand-at-chest 50 50 100 outfit=bare
          - emoji:soap -10 -4 30 held
          - suds 22 68 26
          - suds 76 64 20
      - text: Rinse off all the soap.
        picture:
          - shower-spray 50 50 100
          - bust-hands-on-head 52 67 66 outfit=bare face=calm
          - drops 52 90 16
      - text: Turn off the water.
        picture:
          - shower-handle 42 50 72
          - hand-hold 62 70 56
          - arrow-curved 80 22 32
      - text: Dry your body with a towel.
        picture:
          - bust-hand-at-chest 50 50 100 outfit=bare
          - hand-towel -8 -3 46 held
