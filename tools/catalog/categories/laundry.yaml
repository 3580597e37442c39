name: Laundry
position: 60
tile: green
tasks:
  - key: wash-clothes
    title: Wash clothes
    spoken_text: Time to wash your clothes.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [laundry, washer, washing machine, load]
    person: priya
    picture:
      - washing-machine 60 48 90
      - laundry-basket 26 77 50
    steps:
      - text: Bring your dirty clothes to the washer.
        picture:
          - washing-machine 78 73 54
          - figure-carry 33 52 94
          - laundry-basket 2 -2 38 held
      - text: Put the clothes in the washer.
        picture:
          - washing-machine-open 58 56 82
          - emoji:t-shirt 24 62 44 rotate=-20
          - arrow-curved 36 32 36
      - text: Add one cap of detergent.
        picture:
          - washing-machine-open 68 62 64
          - detergent 20 62 56
          - arrow-curved 50 42 40
      - text: Close the door.
        picture:
          - washing-machine 44 50 94
          - hand-flat 66 68 46 rotate=-30
          - arrow-left 86 40 26
      - text: Press the start button.
        picture:
          - washing-machine 38 54 86
          - start-button 58 24 32
          - hand-press 77 45 46
