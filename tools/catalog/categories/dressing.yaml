name: Dressing
position: 20
tile: purple
tasks:
  - key: get-dressed
    title: Get dressed
    spoken_text: Time to get dressed.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [clothes, outfit, shirt, pants, wear]
    person: ben
    picture:
      - bust-pull-on-shirt 36 52 72
      - emoji:jeans 82 66 46
      - shirt 80 24 34 color=green
    steps:
      - text: Choose your clothes.
        picture:
          - shirt 30 32 56 color=green
          - emoji:jeans 76 42 62
          - hand-point 38 76 46
      - text: Put on your underwear.
        picture:
          - hands-hold 50 54 96 rotate=180
          - underwear 0 -4 80 held rotate=180
          - arrow-up 50 22 30
      - text: Put on your shirt.
        picture:
          - bust-pull-on-shirt 50 50 100
          - arrow-down 87 44 26
      - text: Put on your pants.
        picture:
          - figure-pull-on-pants 50 50 100
          - arrow-up 82 70 30
          - arrow-up 18 70 30
      - text: Put on your socks.
        picture:
          - foot-sock 46 52 94 color=orange
          - arrow-up 74 42 32
      - text: Put on your shoes.
        picture:
          - foot-shoe 48 52 94 color=red
          - arrow-down 76 30 32
