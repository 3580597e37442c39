name: Cleaning
position: 50
tile: purple
synonyms: [chores, housework]
tasks:
  - key: make-the-bed
    title: Make the bed
    spoken_text: Time to make your bed.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [bedroom, blanket, sheets, pillow, tidy, clean room]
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

  - key: wash-dishes
    title: Wash dishes
    spoken_text: Time to wash dishes.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [sink, plates, soap, sponge, kitchen, washing up]
    person: marcus
    picture:
      - sink-of-suds 50 50 98
      - plate 8 -14 60 held
      - hand-give 80 32 36
      - dish-sponge -8 0 32 held
    steps:
      - text: Scrape the food into the trash.
        picture:
          - trash-can 38 70 58
          - plate-with-scraps 66 28 52
          - fork 42 20 40 rotate=-160
          - crumbs 42 52 24 rotate=-60
      - text: Fill the sink with warm water, not hot.
        picture:
          - sink-of-water 50 50 96
      - text: Add a little dish soap.
        picture:
          - sink-of-suds 48 58 84
          - dish-soap 70 26 50 rotate=-145
      - text: Scrub each dish. Hold knives by the handle.
        picture:
          - sink-of-suds 48 58 84
          - plate-with-scraps 8 -12 56 held
          - hand-give 80 36 36
          - dish-sponge -6 0 32 held
      - text: Rinse off the soap.
        picture:
          - plate 52 68 60
          - faucet-running 48 36 68
          - hand-give 82 72 32
          - suds 28 84 24
      - text: Put the dishes in the rack to dry.
        picture:
          - drying-rack 50 60 92
          - arrow-down 50 17 28

  - key: load-the-dishwasher
    title: Load the dishwasher
    spoken_text: Time to load the dishwasher.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [dirty dishes, plates, kitchen, detergent]
    person: priya
    picture:
      - dishwasher 68 66 62
      - figure-reach-down 36 52 92
      - plate-with-scraps 8 -4 26 held
    steps:
      - text: Scrape the food into the trash.
        picture:
          - trash-can 38 70 58
          - plate-with-scraps 66 28 52
          - fork 42 20 40 rotate=-160
          - crumbs 42 52 24 rotate=-60
      - text: Put the dishes in the racks.
        picture:
          - dishwasher 62 62 72
          - plate-with-scraps 22 26 42
          - arrow-curved 58 16 28
      - text: Put in the silverware. Point knives down.
        picture:
          - silverware-basket 42 52 90
          - arrow-down 86 34 32
      - text: Add one detergent pod. Keep it away from your mouth.
        picture:
          - dishwasher 38 62 72
          - hand-pinch 80 18 36
          - dishwasher-pod -12 2 38 held
          - arrow-down 82 56 26
      - text: Close the door.
        picture:
          - dishwasher-closed 42 50 84
          - arrow-up 88 60 30
      - text: Press start.
        picture:
          - dishwasher-closed 42 50 84
          - start-button 60 22 24
          - hand-press 77 44 44

  - key: put-away-dishes
    title: Put away dishes
    spoken_text: Time to put away dishes.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [unload dishwasher, cupboard, plates, kitchen]
    person: emma
    picture:
      - cupboard-open 68 28 60
      - counter 72 76 46
      - figure-reach-up 30 52 92
      - plate 8 0 26 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Dry any wet dishes.
        picture:
          - plate 42 46 80
          - hand-flat 66 66 50 rotate=-30
          - cloth 0 0 48 held
          - drops 26 32 22
      - text: Put the plates in the cupboard.
        picture:
          - cupboard-open 56 36 80
          - plate 26 76 44
          - arrow-up 62 80 30
      - text: Put the cups on the shelf.
        picture:
          - cupboard-open 56 36 80
          - mug 28 80 40 color=red
          - arrow-up 62 80 30
      - text: Sort the silverware. Hold knives by the handle.
        picture:
          - silverware-drawer 50 50 94

  - key: wipe-the-counter
    title: Wipe the counter
    spoken_text: Time to wipe the counter.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [kitchen, crumbs, spray, countertop]
    person: sam
    picture:
      - counter 67 66 64
      - figure-reach-down 36 52 92
      - cloth 8 0 22 held
      - spray-bottle 86 46 34 flip
    steps:
      - text: Move things off the counter.
        picture:
          - counter 42 60 78
          - hand-hold 62 26 36
          - mug -16 0 38 held color=red
          - arrow-up 14 30 26
      - text: Spray the counter. Point away from your face.
        picture:
          - counter 58 62 74
          - hand-hold 20 34 32 flip
          - spray-bottle -2 -2 52 held flip rotate=-20
      - text: Wipe the counter with a cloth.
        picture:
          - counter 50 54 90
          - hand-flat 58 38 40 rotate=-110
          - cloth 0 0 36 held
          - arrow-both 50 12 36
      - text: Rinse the cloth.
        picture:
          - cloth 50 72 54
          - faucet-running 48 36 68
          - hand-give 80 72 36

  - key: vacuum-the-rug
    title: Vacuum the rug
    spoken_text: Time to vacuum the rug.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [carpet, vacuum cleaner, floor, hallway, hoover]
    person: omar
    picture:
      - area-rug 50 52 98
      - vacuum 68 68 52
      - figure-push 44 46 86
    steps:
      - text: Pick things up off the rug.
        picture:
          - area-rug 50 52 98
          - figure-bend 40 46 92
          - sneaker 6 6 26 held
          - arrow-up 84 50 26
      - text: Plug in the vacuum with dry hands.
        picture:
          - vacuum 78 72 50
          - outlet-and-plug 36 44 68
          - arrow-left 54 14 24
      - text: Turn on the vacuum.
        picture:
          - vacuum 42 50 94
          - start-button 39 52 20
          - hand-press 62 62 40 rotate=-20
      - text: Keep the cord away from your feet.
        picture:
          - loose-cord 50 52 94
          - foot-shoe 38 38 64
          - emoji:warning 80 26 34
      - text: Push the vacuum back and forth.
        picture:
          - area-rug 50 52 98
          - vacuum 42 48 84
          - arrow-both 76 52 38
      - text: Turn off the vacuum.
        picture:
          - vacuum 42 50 94
          - appliance-power-button 39 52 22
          - hand-press 64 62 40 rotate=-20
      - text: Pull out the plug.
        picture:
          - outlet-and-plug 40 54 76
          - hand-pinch 78 42 38
          - arrow-right 66 16 30

  - key: dust-the-furniture
    title: Dust the furniture
    spoken_text: Time to dust the furniture.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [duster, dusting, shelves, tidy]
    person: grace
    picture:
      - dresser 72 72 54
      - figure-reach 28 50 96
      - feather-duster 16 0 46 held flip rotate=10
      - dust-cloud 84 26 26
    steps:
      - text: Get the duster.
        picture:
          - hand-grip 72 72 42 rotate=35
          - feather-duster -25 0 84 held
      - text: Move things off the furniture.
        picture:
          - dresser 44 72 54
          - hand-hold 68 26 34
          - emoji:framed-picture -18 -2 38 held
          - arrow-up 14 30 26
      - text: Dust from top to bottom.
        picture:
          - dresser 40 64 68
          - feather-duster 58 26 66 rotate=-15
          - dust-cloud 17 20 28
          - arrow-down 86 64 36
      - text: Put your things back.
        picture:
          - dresser 44 68 62
          - emoji:framed-picture 44 25 36
          - arrow-down 80 26 28
          - sparkle 14 28 22

  - key: put-away-toys
    title: Put away toys
    spoken_text: Time to put away toys.
    age: [child]
    setting: home
    synonyms: [tidy up, clean up, toy box, playroom, clean room]
    person: leo
    picture:
      - toy-box-full 44 60 78
      - hand-pinch 83 18 32
      - toy-blocks -4 12 26 held
      - arrow-down 88 60 24
    steps:
      - text: Pick up the toys from the floor.
        picture:
          - figure-bend 34 50 98
          - emoji:teddy-bear 13 4 34 held
          - toy-blocks 86 84 26
          - arrow-up 82 44 26
      - text: Put the toys in the toy box.
        picture:
          - toy-box 58 60 78
          - emoji:teddy-bear 25 28 46
          - arrow-curved 64 32 32
      - text: Put the books on the shelf.
        picture:
          - shelf 66 54 66
          - emoji:books 64 52 28
          - figure-reach 29 52 90

  - key: sort-recycling
    title: Sort recycling
    spoken_text: Time to sort recycling.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [recycle, bottles, cans, paper, blue bin]
    person: nia
    picture:
      - recycling-bin-full 50 49 96
    steps:
      - text: Rinse the bottles and cans. Watch for sharp edges.
        picture:
          - recyclable-bottle 46 72 52
          - faucet-running 45 30 58
          - can 76 78 40 color=red
      - text: Put bottles and cans in the recycling bin.
        picture:
          - recycling-bin 50 70 60
          - recyclable-bottle 24 24 42 rotate=-20
          - can 76 26 34 color=red rotate=20
          - arrow-down 50 26 28
      - text: Put paper in the recycling bin.
        picture:
          - recycling-bin 58 68 64
          - emoji:newspaper 26 24 44 rotate=-12
          - arrow-curved 66 24 30
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: take-the-bins-to-the-curb
    title: Take the bins to the curb
    spoken_text: Time to take the bins to the curb.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [trash day, garbage, take out the trash, pickup]
    person: ben
    picture:
      - curb-and-road 50 50 100
      - curb-bin 66 48 48 color=green
      - figure-push 40 36 70
    steps:
      - text: Put the trash bag in the bin.
        picture:
          - curb-bin-open 46 66 66 color=green
          - trash-bag 48 24 44
          - arrow-down 82 32 28
      - text: Close the lid.
        picture:
          - curb-bin 48 60 78 color=green
          - hand-give 64 24 44
          - arrow-down 22 17 26
      - text: Watch for cars. Stay out of the street.
        picture:
          - curb-and-road 50 50 100
          - figure-stand 24 36 70 face=look
          - emoji:automobile 72 68 50
          - gaze-line 52 32 30 rotate=40
      - text: Roll the bin to the curb.
        picture:
          - sidewalk 50 54 100
          - curb-bin 72 63 56 color=green rotate=-14
          - figure-push 42 50 88
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: clean-out-the-fridge
    title: Clean out the fridge
    spoken_text: Time to clean out the fridge.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [refrigerator, old food, expired, kitchen]
    person: anna
    picture:
      - fridge-empty 66 58 68
      - figure-reach 28 50 96 gloves=yellow
      - dish-sponge 7 0 22 held
      - sparkle 82 14 24
    steps:
      - text: Take the food out of the fridge.
        picture:
          - fridge-open 38 46 74
          - hand-hold 84 76 30
          - milk-carton -12 -2 44 held
          - arrow-right 36 88 24
      - text: Check the date on each package.
        picture:
          - milk-carton 28 54 76
          - wall-calendar 74 36 46
          - emoji:magnifying-glass-tilted-left 70 72 40
      - text: Throw away old food.
        picture:
          - trash-can 44 72 54
          - moldy-bread 44 26 50
          - arrow-down 82 46 28
      - text: Wipe the shelves.
        picture:
          - fridge-empty 50 50 96
          - hand-flat 42 66 42 gloves=yellow
          - cloth 0 -2 36 held
          - sparkle 36 24 20
      - text: Put the good food back.
        picture:
          - fridge-open 62 50 76
          - milk-carton 14 62 38
          - arrow-curved 28 30 28

  - key: scrub-the-bathtub
    title: Scrub the bathtub
    spoken_text: Time to scrub the bathtub.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [bathroom, tub, sponge, clean the bath]
    person: mei
    picture:
      - tub-dirty 63 66 72
      - figure-bend 28 48 98 gloves=yellow
      - dish-sponge 7 -3 20 held
      - suds 66 56 26
    steps:
      - text: Open a window for fresh air.
        picture:
          - window-raised 44 50 86
          - arrow-up 90 46 28
      - text: Put on rubber gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Spray the tub. Never mix cleaners.
        picture:
          - tub-dirty 56 60 82
          - hand-hold 19 30 32 flip gloves=yellow
          - spray-bottle -2 -2 50 held flip rotate=-20
      - text: Scrub the tub with a sponge.
        picture:
          - tub-dirty 50 56 96
          - hand-flat 52 42 38 rotate=-140 gloves=yellow
          - dish-sponge 0 -8 36 held
          - arrow-both 34 16 36
      - text: Rinse the tub with water.
        picture:
          - tub-empty 50 54 96
          - puddle 52 55 66
          - water-stream 69 46 20
          - sparkle 24 24 30
