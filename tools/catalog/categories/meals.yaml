name: Meals
position: 40
tile: yellow
tasks:
  - key: make-cereal
    title: Make cereal
    spoken_text: Time to make a bowl of cereal.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [breakfast, milk, bowl]
    person: kai
    picture:
      - cereal-box 28 38 68
      - milk-carton 76 40 60
      - bowl-of-cereal 52 76 62
    steps:
      - text: Get a bowl and a spoon.
        picture:
          - bowl 40 52 76
          - spoon 88 52 60 rotate=90
      - text: Pour cereal into the bowl.
        picture:
          - bowl-of-cereal 34 80 56
          - cereal-pieces 33 52 46
          - hand-grip 72 44 40
          - cereal-box -8 -16 56 held rotate=-110
      - text: Pour milk on the cereal.
        picture:
          - bowl-of-cereal 34 80 56
          - pour-stream 34 56 38 flip color=white
          - hand-grip 72 44 40
          - milk-carton -8 -14 54 held rotate=-105
      - text: Put the milk back in the fridge.
        picture:
          - fridge-open 62 50 76
          - milk-carton 14 62 38
          - arrow-curved 28 30 28
      - text: Eat your cereal.
        picture:
          - bust-hand-at-mouth 50 44 88 face=open
          - spoon -8 0 38 held
          - bowl-of-cereal 42 83 48

  - key: eat-lunch
    title: Eat lunch
    spoken_text: Time to eat lunch.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [meal, food, sandwich, noon, midday]
    person: omar
    picture:
      - bust-at-table 50 50 100 face=grin
      - plate-side 0 2 44 held
      - emoji:sandwich 0 -5 28 held
      - glass-of-water 37 -8 22 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Put your lunch on the table.
        picture:
          - table-top 50 54 92
          - plate-side 50 56 60
          - emoji:sandwich 50 45 36
          - arrow-down 50 14 24
      - text: Sit down at the table.
        picture:
          - figure-sit-at-table 50 50 100
          - plate-side 4 -3 32 held
          - emoji:sandwich 4 -12 22 held
      - text: Take small bites and chew well.
        picture:
          - bust-eat 50 50 100 face=open
          - emoji:sandwich -5 -6 28 held
      - text: Wipe your mouth with a napkin.
        picture:
          - bust-cover-mouth 50 50 100
          - cloth -6 8 36 held color=white rotate=15
      - text: Put your plate in the sink.
        picture:
          - kitchen-sink 68 66 62
          - figure-hold 26 50 96
          - plate-side 12 -4 34 held
