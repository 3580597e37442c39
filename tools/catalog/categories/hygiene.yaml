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
    picture:
      [
        figure-bust 48 54 88,
        emoji:toothbrush 66 48 36 rotate=-45,
        arm-raised 48 54 88,
      ]
    steps:
      - text: Wet your toothbrush.
        picture:
          [
            faucet 42 30 56,
            emoji:droplet 56 54 16,
            emoji:toothbrush 68 72 44 rotate=-45,
          ]
      - text: Put toothpaste on the brush.
        picture:
          [toothpaste 34 36 52 rotate=40, emoji:toothbrush 66 70 46 rotate=-45]
      - text: Brush all your teeth.
        picture:
          [
            figure-bust 48 62 110,
            emoji:toothbrush 70 56 44 rotate=-45,
            emoji:bubbles 16 56 16,
          ]
      - text: Rinse your mouth with water.
        picture: [figure-bust 40 54 88, glass-of-water 76 48 28 rotate=-20]
      - text: Wipe your mouth with a towel.
        picture: [figure-bust 40 54 88, towel 70 60 44]
