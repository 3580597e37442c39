name: Pets and garden
position: 70
tile: green
tasks:
  - key: water-plants
    title: Water plants
    spoken_text: Time to water the plants.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [garden, flowers, watering can, houseplant]
    person: walter
    picture:
      - emoji:potted-plant 82 77 46
      - figure-reach 31 50 98
      - watering-can 13 6 36 held rotate=25
      - water-sprinkle 83 54 20
    steps:
      - text: Fill the watering can.
        picture:
          - faucet-running 42 35 68
          - watering-can 49 73 72
      - text: Feel if the soil is dry.
        picture:
          - emoji:potted-plant 38 52 92
          - hand-point 68 44 48 rotate=-125
      - text: Pour a little water on the soil.
        picture:
          - emoji:potted-plant 70 68 62
          - watering-can 32 28 58 rotate=35
          - water-sprinkle 64 52 32
      - text: Wipe up any spills.
        picture:
          - emoji:potted-plant 24 46 62
          - puddle 42 82 60
          - hand-flat 74 70 46 rotate=-40
          - cloth 0 0 40 held color=yellow

  - key: walk-the-dog
    title: Walk the dog
    spoken_text: Time to walk the dog.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [pet, leash, puppy, outside]
    person: nia
    picture:
      - dog-on-leash 69 72 54
      - figure-walk-hold 31 50 98
    steps:
      - text: Clip the leash to the collar.
        picture:
          - dog 56 62 78
          - leash 48 34 52
          - arrow-down 72 16 24
      - text: Take a waste bag.
        picture:
          - hand-pinch 46 24 52
          - trash-bag 0 12 40 held
          - dog 68 70 60
      - text: Hold the leash and walk on the sidewalk.
        picture:
          - sidewalk 50 52 100
          - dog-on-leash 68 69 50
          - figure-walk-hold 33 48 90
      - text: Stop and look both ways before you cross.
        picture:
          - crosswalk 50 50 100
          - bust 50 34 58 face=look
          - arrow-left 16 24 24
          - arrow-right 84 24 24
      - text: Pick up after your dog with the bag.
        picture:
          - dog 80 74 42
          - figure-squat 24 50 98
          - trash-bag -3 4 24 held
      - text: Take off the leash at home.
        picture:
          - emoji:house 68 32 60
          - dog 32 70 58
          - leash 80 80 36
