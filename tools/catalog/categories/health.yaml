name: Health
position: 30
tile: pink
tasks:
  - key: take-medicine
    title: Take medicine
    spoken_text: Time to take your medicine.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [pills, medication, meds, tablets, prescription]
    person: grace
    picture:
      - bust-eat 38 54 92 face=open
      - emoji:pill -8 -8 19 held
      - glass-of-water 85 78 36
    steps:
      - text: Get your pill organizer.
        picture:
          - hands-hold 50 46 100
          - pill-organizer 0 -4 88 held
      - text: Check that it is the right day and time.
        picture:
          - wall-calendar 28 30 52
          - wall-clock 76 30 44
          - pill-organizer 50 76 66
      - text: Get a glass of water.
        picture:
          - hand-hold 70 58 58
          - glass-of-water -20 -4 72 held
      - text: Take out only the medicine for right now.
        picture:
          - pill-organizer 40 26 72
          - hand-palm-up 58 76 76
          - pills 0 -8 30 held
          - arrow-down 86 44 24
      - text: Swallow your medicine with water.
        picture:
          - bust-drink 54 50 100 face=calm
          - pills 16 46 28

  - key: drink-water
    title: Drink water
    spoken_text: Time to drink some water.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [thirsty, hydrate, glass, fluids]
    person: mei
    picture:
      - bust-drink 50 50 100
    steps:
      - text: Get a glass.
        picture:
          - hand-hold 70 58 58
          - glass-empty -20 -4 72 held
      - text: Fill the glass with water.
        picture:
          - glass-of-water 54 74 52
          - faucet-running 53 42 82
      - text: Drink the water.
        picture:
          - bust-drink 50 50 100 face=calm
