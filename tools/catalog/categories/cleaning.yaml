name: Cleaning
position: 50
tile: purple
tasks:
  - key: make-the-bed
    title: Make the bed
    spoken_text: Time to make your bed.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [bedroom, blanket, sheets, pillow, tidy]
    person: emma
    picture:
      - figure-reach-down 58 48 90 flip
      - bed 50 60 98 color=purple
      - sparkle 24 20 26
    steps:
      - text: Pull up the sheet.
        picture:
          - bed-sheet 50 60 98
          - hand-pinch 34 46 38 flip
          - arrow-left 66 26 32
      - text: Pull up the blanket.
        picture:
          - bed-unmade 50 60 98 color=purple
          - hand-pinch 37 44 38 flip
          - arrow-left 68 24 32
      - text: Smooth the blanket with your hand.
        picture:
          - bed-covered 50 60 98 color=purple
          - hand-flat 68 52 40 rotate=-120
          - arrow-both 62 22 38
      - text: Put the pillow at the top.
        picture:
          - bed-covered 50 62 98 color=purple
          - pillow 28 18 40
          - arrow-down 26 46 24

  - key: sweep-the-floor
    title: Sweep the floor
    spoken_text: Time to sweep the floor.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [broom, dustpan, dirt, crumbs]
    person: anna
    picture:
      - figure-long-tool 42 50 100
      - broom 3 6 76 held rotate=-26
      - crumbs 86 92 24
    steps:
      - text: Get the broom and dustpan.
        picture:
          - broom-and-dustpan 50 50 96
      - text: Sweep the dirt into a pile.
        picture:
          - floor 50 50 100
          - broom 34 46 88 rotate=-14
          - crumbs 72 86 34
          - arrow-right 74 58 28
      - text: Sweep the pile into the dustpan.
        picture:
          - broom 20 46 88 rotate=-10
          - dustpan 72 74 54
          - crumbs 52 85 28
          - arrow-right 56 52 26
      - text: Empty the dustpan into the trash.
        picture:
          - trash-can 38 66 68
          - dustpan 66 20 52 rotate=-25
          - crumbs 42 44 24 rotate=-60
      - text: Put the broom and dustpan away.
        picture:
          - supply-closet 54 50 94
          - broom-and-dustpan 50 68 52
          - arrow-right 16 56 28
