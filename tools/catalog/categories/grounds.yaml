name: Grounds
position: 210
tile: green
synonyms: [landscaping]
tasks:
  - key: rake-leaves
    title: Rake leaves
    spoken_text: Time to rake the leaves.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [yard work, fall cleanup, raking, leaf pile]
    person: walter
    picture:
      - lawn 50 50 100
      - leaf-pile 78 78 42
      - figure-long-tool 38 48 94 gloves=blue
      - leaf-rake 3 6 72 held rotate=-26
    steps:
      - text: Put on work gloves.
        picture:
          - hands-open 50 46 100 gloves=blue
      - text: Rake the leaves into a pile.
        picture:
          - leaf-pile 28 72 54
          - leaf-rake 58 48 92 rotate=-20
          - leaves-scattered 84 50 26
          - arrow-left 22 40 28
      - text: Put the leaves in the bag.
        picture:
          - yard-waste-bag 42 68 60
          - hand-hold 68 18 38 gloves=blue
          - leaves-scattered -18 6 40 held
          - arrow-down 82 56 28
      - text: Put the rake away.
        picture:
          - supply-closet 54 50 90
          - leaf-rake 48 62 58
          - arrow-right 15 62 26

  - key: pull-weeds
    title: Pull weeds
    spoken_text: Time to pull the weeds.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [weeding, dandelions, flower bed, yard work]
    person: grace
    picture:
      - garden-soil-with-hole 72 72 52
      - figure-kneel 36 50 100 gloves=blue
      - weed-with-roots 12 -14 54 held rotate=25
      - arrow-up 88 24 26
    steps:
      - text: Put on work gloves.
        picture:
          - hands-open 50 46 100 gloves=blue
      - text: Ask which plants are weeds.
        picture:
          - bust-point 32 68 64 face=talk
          - weed 74 76 54
          - question 72 24 32
      - text: Hold the weed near the ground.
        picture:
          - garden-soil 50 50 98
          - weed 42 60 84
          - hand-hold 50 66 38 gloves=blue
      - text: Pull it out with the roots.
        picture:
          - garden-soil-with-hole 44 58 82
          - hand-hold 50 44 34 gloves=blue
          - weed-with-roots 0 -6 72 held
          - arrow-up 86 36 32
      - text: Put the weed in the bag.
        picture:
          - yard-waste-bag 44 72 52
          - weed-with-roots 44 27 50
          - arrow-down 82 42 30

  - key: mow-the-lawn
    title: Mow the lawn
    spoken_text: Time to mow the lawn.
    age: [teen, adult]
    setting: work
    synonyms: [cut grass, lawn mower, mowing, yard work]
    person: marcus
    picture:
      - lawn-half-mowed 50 50 100
      - lawn-mower 64 70 50
      - figure-push 38 54 82
    steps:
      - text: Put on boots and safety glasses.
        picture:
          - work-boot 78 76 40
          - bust 34 64 72
          - work-safety-glasses 0 0 32 held
      - text: Put on ear protection.
        picture:
          - bust 50 54 92
          - headphones 0 -8 58 held color=red
      - text: Clear sticks and rocks off the grass.
        picture:
          - lawn 50 50 100
          - sticks-and-rocks 72 68 50
          - figure-bend 40 46 94
          - arrow-up 84 32 26
      - text: Keep hands and feet away from the blade.
        picture:
          - lawn-mower 38 40 72
          - hand-give 72 74 34 rotate=25
          - prohibited 72 73 50
          - emoji:warning 76 22 30
      - text: Start the mower with your supervisor.
        picture:
          - figure-stand 82 50 88 partner outfit=vest
          - lawn-mower 58 72 54
          - figure-hold 27 56 84
      - text: Push the mower in straight lines.
        picture:
          - lawn-half-mowed 50 50 100
          - lawn-mower 64 70 50
          - figure-push 38 54 82
          - arrow-right 74 32 36
      - text: Let go of the handle to stop.
        picture:
          - lawn-mower 56 64 72
          - hand-open 22 22 38
          - emoji:stop-sign 76 26 34

  - key: pick-up-litter
    title: Pick up litter
    spoken_text: Time to pick up litter.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [trash pickup, garbage, grabber, parking lot, cleanup]
    person: sam
    picture:
      - lawn 50 50 100
      - litter-pieces 76 80 44
      - figure-walk-hold 33 49 92 outfit=vest gloves=blue
      - litter-grabber 9 14 44 held rotate=-32
    steps:
      - text: Put on your vest and gloves.
        picture:
          - reflective-vest 36 40 70
          - hands-open 73 74 48 gloves=blue
      - text: Stay away from moving cars.
        picture:
          - sidewalk 26 72 48
          - figure-stand 20 48 84 outfit=vest gloves=blue face=look
          - sedan 74 78 48 flip color=red
          - emoji:warning 70 36 36
      - text: Do not touch glass or needles.
        picture:
          - broken-drinking-glass 28 70 52
          - emoji:syringe 76 76 40
          - hand-open 58 28 34 gloves=blue
          - prohibited 58 28 52
      - text: Pick up litter with the grabber.
        picture:
          - litter-can 68 80 36
          - hand-hold 24 18 34 flip rotate=-30 gloves=blue
          - litter-grabber 0 30 80 held
          - arrow-up 84 42 28
      - text: Put the litter in the bag.
        picture:
          - litter-bag-open 48 68 62
          - litter-pieces 48 16 52
          - arrow-down 86 46 28
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: shovel-snow
    title: Shovel snow
    spoken_text: Time to shovel the snow.
    age: [teen, adult]
    setting: work
    synonyms: [snow removal, clear the sidewalk, winter, ice]
    person: omar
    picture:
      - snowy-path 50 50 100
      - figure-long-tool 38 47 92 outfit=coat gloves=red
      - snow-shovel 3 6 70 held rotate=-26
    steps:
      - text: Put on your coat, boots and gloves.
        picture:
          - coat 34 36 64
          - work-boot 74 76 42
          - hands-open 26 80 38 gloves=red
      - text: Push the snow with the shovel.
        picture:
          - snowy-path 50 50 100
          - hand-hold 24 40 32 flip rotate=-30 gloves=red
          - snow-shovel 0 16 84 held
          - arrow-right 22 78 28
      - text: Bend your knees to lift a little snow.
        picture:
          - figure-squat 32 50 100 outfit=coat gloves=red
          - snow-shovel 8 -8 66 held rotate=-92
          - snow-pile 84 62 26
          - arrow-up 82 32 26
      - text: Dump the snow to the side.
        picture:
          - snow-pile 68 76 58
          - snow-shovel 38 36 74 rotate=-70
          - arrow-curved 82 36 28
          - hand-grip 28 36 28 rotate=20 gloves=red
      - text: Sprinkle salt on the path.
        picture:
          - snowy-path 50 50 100
          - ice-melt-pellets 26 68 42
          - portion-cup-empty 32 34 36 rotate=-130
          - hand-hold 47 24 30 rotate=-20 gloves=red

  - key: spread-mulch
    title: Spread mulch
    spoken_text: Time to spread the mulch.
    age: [teen, adult]
    setting: work
    synonyms: [wood chips, bark, wheelbarrow, landscaping]
    person: anna
    picture:
      - mulch-bed 50 62 74
      - hand-grip 84 16 26 gloves=blue
      - garden-shovel -14 8 54 held rotate=50
      - mulch-pile 46 28 34
    steps:
      - text: Put on work gloves.
        picture:
          - hands-open 50 46 100 gloves=blue
      - text: Shovel mulch into the wheelbarrow.
        picture:
          - mulch-wheelbarrow 56 66 70
          - garden-shovel 36 24 68 rotate=-82
          - mulch-pile 60 18 22
          - arrow-down 86 28 26
      - text: Push the wheelbarrow to the flower bed.
        picture:
          - flower-bed 78 26 40
          - mulch-wheelbarrow 62 73 52
          - figure-push 34 63 70 gloves=blue
          - arrow-right 44 16 24
      - text: Tip out the mulch.
        picture:
          - mulch-pile 76 80 44
          - mulch-wheelbarrow 42 52 72 rotate=35
          - arrow-curved 72 22 32
      - text: Rake the mulch flat around the plants.
        picture:
          - mulch-bed 46 54 88
          - leaf-rake 70 42 78 rotate=20
          - arrow-both 30 16 36

  - key: water-with-a-hose
    title: Water with a hose
    spoken_text: Time to water with the hose.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [garden hose, watering, spray plants, flower bed]
    person: priya
    picture:
      - flower-bed 76 75 44
      - figure-hold 26 51 96
      - hose-spraying 12 13 64 held
    steps:
      - text: Unroll the hose.
        picture:
          - hose-coil 42 56 80
          - hand-grip 66 38 32
          - arrow-right 80 14 28
      - text: Turn on the water.
        picture:
          - hose-spigot 42 56 82
          - hand-pinch 68 28 40
          - drops 84 60 26
      - text: Spray the soil around the plants.
        picture:
          - flower-bed 66 66 64
          - hand-hold 18 28 28 flip
          - hose-spraying -14 8 70 held flip
      - text: Turn off the water.
        picture:
          - hose-spigot 42 56 82
          - hand-pinch 68 28 40
          - drops 82 62 18
          - prohibited 82 62 32
      - text: Roll up the hose.
        picture:
          - hose-coil 48 52 92
          - arrow-circular 45 55 26
          - hand-hold 82 66 32

  - key: plant-flowers
    title: Plant flowers
    spoken_text: Time to plant the flowers.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [planting, flower bed, gardening, transplant, landscaping]
    person: mei
    picture:
      - flower-bed 26 72 48
      - garden-soil-with-hole 68 68 58
      - hand-hold 80 62 32 gloves=blue
      - bedding-flower-with-roots -11 -23 72 held
    steps:
      - text: Put on work gloves.
        picture:
          - hands-open 50 46 100 gloves=blue
      - text: Dig a small hole.
        picture:
          - garden-soil-with-hole 50 50 98
          - hand-hold 68 30 38 rotate=15 gloves=blue
          - garden-shovel 0 16 72 held rotate=5
          - arrow-down 24 46 30
      - text: Take the flower out of its pot.
        picture:
          - nursery-pot 42 82 38
          - hand-hold 58 52 34 gloves=blue
          - bedding-flower-with-roots -10 -18 64 held
          - arrow-up 86 40 30
      - text: Put the flower in the hole.
        picture:
          - garden-soil-with-hole 50 50 98
          - bedding-flower-with-roots 50 38 72
          - arrow-down 82 42 32
      - text: Press the soil around it.
        picture:
          - bedding-flower 50 48 90
          - garden-soil 50 46 98
          - hand-give 76 66 42 gloves=blue
          - hand-give 24 66 42 flip gloves=blue
      - text: Water the flower.
        picture:
          - bedding-flower 74 72 54
          - garden-soil 74 73 48
          - watering-can 30 28 54 rotate=25
          - water-sprinkle 66 42 28

  - key: wash-a-car
    title: Wash a car
    spoken_text: Time to wash the car.
    age: [teen, adult]
    setting: work
    synonyms: [car wash, vehicle, detailing, auto]
    person: kai
    picture:
      - sedan-soapy 62 76 74 color=red
      - figure-reach-down 36 52 94
      - emoji:sponge 6 2 20 held
      - suds 80 36 28
    steps:
      - text: Close all the car windows.
        picture:
          - sedan 50 60 96 color=red
          - arrow-up 38 20 24
          - arrow-up 60 20 24
      - text: Spray the car with water.
        picture:
          - sedan 62 74 72 color=red
          - hand-hold 16 22 26 flip
          - hose-spraying -13 10 64 held flip
      - text: Fill a bucket with soapy water.
        picture:
          - bucket 50 70 56
          - faucet-running 48 34 66
          - suds 62 54 34
      - text: Wash the car with a sponge.
        picture:
          - sedan-soapy 50 46 96 color=red
          - hand-flat 62 70 40 rotate=-20
          - emoji:sponge 0 -9 32 held
      - text: Rinse off the soap.
        picture:
          - sedan-soapy 40 74 76 color=red
          - hand-hold 84 22 26
          - hose-spraying -13 10 64 held flip
      - text: Dry the car with a towel.
        picture:
          - sedan 50 50 96 color=red
          - hand-flat 54 68 38 rotate=-15
          - cloth 0 -5 34 held
          - sparkle 84 20 26
