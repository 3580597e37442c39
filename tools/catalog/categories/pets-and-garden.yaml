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
      - text: Feel if the soil is dry.
        picture:
          - emoji:potted-plant 38 52 92
          - hand-point 68 44 48 rotate=-125
      - text: Fill the watering can.
        picture:
          - faucet-running 42 35 68
          - watering-can 49 73 72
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

  - key: feed-the-cat
    title: Feed the cat
    spoken_text: Time to feed the cat.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [pet, kitten, cat food, kibble]
    person: zoe
    picture:
      - emoji:cat 64 50 70
      - pet-bowl-of-food 28 80 52 color=red
      - kibble-pieces 20 50 26
    steps:
      - text: Get the cat's bowl.
        picture:
          - emoji:cat-face 28 24 42
          - hand-give 78 70 40
          - pet-bowl -26 -4 70 held color=red
      - text: Scoop out the cat food.
        picture:
          - cat-food-bag 30 60 72
          - hand-grip 82 36 32
          - kibble-scoop -13 -2 54 held
      - text: Pour the food into the bowl.
        picture:
          - pet-bowl-of-food 42 74 72 color=red
          - kibble-pieces 40 44 24
          - kibble-scoop 62 24 54 rotate=-30
      - text: Put the bowl on the floor.
        picture:
          - emoji:cat 81 76 38
          - figure-kneel 33 53 90
          - pet-bowl-of-food 5 8 30 held color=red
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: feed-the-fish
    title: Feed the fish
    spoken_text: Time to feed the fish.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [pet, aquarium, fish tank, goldfish]
    person: kai
    picture:
      - fish-tank-open 46 58 84
      - fish-flakes 44 38 24
      - fish-food 66 19 36 rotate=-115
    steps:
      - text: Open the lid of the tank.
        picture:
          - fish-tank-open 46 60 80
          - fish-tank-lid 46 28 80 rotate=-16
          - arrow-up 91 36 24
      - text: Take a small pinch of fish food.
        picture:
          - fish-food 36 66 64
          - fish-flakes 42 28 22
          - hand-pinch 66 20 50
      - text: Sprinkle the food on the water.
        picture:
          - fish-tank-open 46 60 80
          - fish-flakes 46 36 26
          - hand-pinch 64 16 42
      - text: Close the lid.
        picture:
          - fish-tank 50 58 84
          - arrow-down 50 15 26

  - key: give-the-dog-water
    title: Give the dog water
    spoken_text: Time to give the dog water.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [pet, water bowl, puppy, thirsty]
    person: leo
    picture:
      - dog 38 48 74
      - pet-bowl-of-water 72 80 52 color=red
      - drops 84 54 22
    steps:
      - text: Pick up the water bowl.
        picture:
          - dog 78 74 42 flip
          - figure-bend 30 50 98
          - pet-bowl 4 5 32 held color=red
          - arrow-up 74 32 24
      - text: Pour the old water down the sink.
        picture:
          - kitchen-sink 40 66 66
          - pour-stream 54 50 32 flip
          - pet-bowl-of-water 72 24 46 color=red rotate=-40
      - text: Fill the bowl with cool water.
        picture:
          - pet-bowl-of-water 52 74 72 color=red
          - faucet-running 50 42 80
      - text: Put the bowl on the floor.
        picture:
          - dog 81 76 38 flip
          - figure-kneel 33 53 90
          - pet-bowl-of-water 5 8 30 held color=red

  - key: brush-the-dog
    title: Brush the dog
    spoken_text: Time to brush the dog.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [pet, groom, fur, puppy]
    person: emma
    picture:
      - dog 52 58 84
      - hand-hold 22 36 32 flip rotate=15
      - pet-brush -15 3 54 held
      - sparkle 84 15 24
    steps:
      - text: Get the dog brush.
        picture:
          - dog 28 72 52
          - hand-grip 76 38 40
          - pet-brush -20 0 70 held
      - text: Let the dog sniff the brush.
        picture:
          - dog 36 60 70
          - pet-brush 80 36 42 rotate=-55
      - text: Brush gently from neck to tail.
        picture:
          - dog 54 58 82
          - hand-grip 18 46 28
          - pet-brush 15 0 50 held flip
          - arrow-left 36 20 30
      - text: Pull the fur out of the brush.
        picture:
          - pet-brush 52 68 84 flip rotate=180
          - fur-tuft 34 42 38
          - hand-pinch 60 26 44
          - arrow-up 12 22 24

  - key: scoop-the-litter-box
    title: Scoop the litter box
    spoken_text: Time to scoop the litter box.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [cat, kitty litter, pet, poop]
    person: priya
    picture:
      - emoji:cat 74 28 48
      - litter-box 48 68 88
      - litter-scoop 30 38 54 flip rotate=20
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=blue
      - text: Scoop out the clumps.
        picture:
          - litter-box 46 68 86
          - hand-grip 78 36 34 gloves=blue rotate=-15
          - litter-scoop -18 3 64 held
      - text: Drop the clumps in a bag.
        picture:
          - waste-bag-open 38 70 58
          - litter-scoop 56 24 62 rotate=-20
          - arrow-down 82 60 26
      - text: Throw the bag away.
        picture:
          - trash-can 46 72 54
          - trash-bag 46 26 46
          - arrow-down 82 46 28
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: fill-the-bird-feeder
    title: Fill the bird feeder
    spoken_text: Time to fill the bird feeder.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [birds, birdseed, yard, feed the birds]
    person: walter
    picture:
      - feeder-branch 46 24 80
      - bird-feeder 38 62 80
      - songbird 68 69 44
    steps:
      - text: Take down the feeder.
        picture:
          - feeder-branch 66 18 62
          - figure-reach-up 30 54 88
          - bird-feeder 62 44 54
          - arrow-down 90 80 26
      - text: Take off the lid.
        picture:
          - bird-feeder-open 44 62 84
          - bird-feeder-roof 44 20 84
          - arrow-up 84 28 30
      - text: Pour in the birdseed.
        picture:
          - bird-feeder-open 32 70 68
          - falling-seeds 33 44 24
          - birdseed-bag 66 28 54 rotate=-100
      - text: Put the lid back on.
        picture:
          - bird-feeder 44 54 90
          - arrow-down 84 26 30
      - text: Hang up the feeder.
        picture:
          - feeder-branch 66 18 62
          - figure-reach-up 30 54 88
          - bird-feeder 62 44 54
          - arrow-up 90 80 26

  - key: plant-seeds
    title: Plant seeds
    spoken_text: Time to plant seeds.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [garden, grow, flower pot, soil]
    person: anna
    picture:
      - seed-pot 36 66 66
      - falling-seeds 36 42 24
      - seed-packet 70 30 52 rotate=-50
    steps:
      - text: Fill a pot with soil.
        picture:
          - seed-pot 38 62 74
          - hand-grip 80 32 34
          - trowel-of-soil -20 2 66 held
      - text: Make a small hole with your finger.
        picture:
          - seed-pot 50 62 74
          - hand-point 43 32 56 rotate=180
      - text: Drop a seed in the hole.
        picture:
          - seed-pot 44 64 70
          - falling-seeds 44 40 26
          - hand-pinch 62 19 48
      - text: Cover the seed with soil.
        picture:
          - seed-pot 44 62 74
          - hand-give 60 42 56
          - arrow-down 20 24 26
      - text: Water the soil.
        picture:
          - seed-pot 68 72 54
          - watering-can 32 28 58 rotate=35
          - water-sprinkle 66 50 28
      - text: Put the pot near a sunny window.
        picture:
          - window 50 44 84
          - emoji:sun 66 26 32
          - seed-pot 42 72 54

  - key: pick-vegetables
    title: Pick vegetables
    spoken_text: Time to pick vegetables.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [harvest, garden, tomatoes, basket]
    person: grace
    picture:
      - tomato-plant 34 48 88
      - hand-pinch 77 38 40
      - harvest-basket-full 76 76 44
    steps:
      - text: Get a basket.
        picture:
          - harvest-basket 46 58 80
          - hand-pinch 66 22 42
      - text: Look for ripe vegetables.
        picture:
          - bust 26 68 62 face=look
          - tomato-plant 70 52 76
          - highlight-ring 84 69 28
      - text: Pull each one off gently.
        picture:
          - tomato-plant 34 52 88
          - hand-pinch 78 42 40
          - arrow-right 80 72 26
      - text: Put them in the basket.
        picture:
          - harvest-basket-full 56 62 72
          - emoji:tomato 18 22 30
          - arrow-curved 50 16 26
