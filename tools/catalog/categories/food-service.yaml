name: Food service
position: 160
tile: blue
synonyms: [cafe, restaurant]
tasks:
  - key: wipe-tables
    title: Wipe tables
    spoken_text: Time to wipe the tables.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [clean tables, cafe, restaurant, spray, sanitize]
    person: mei
    picture:
      - table 66 74 66
      - figure-reach-down 38 50 100 outfit=apron gloves=yellow
      - cloth 4 1 17 held rotate=80
      - spray-bottle 84 48 32 flip
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Take the dishes off the table.
        picture:
          - table 72 78 54
          - figure-hold 28 50 98 outfit=apron gloves=yellow
          - dish-stack 12 -10 32 held
          - arrow-up 82 46 24
      - text: Spray the table, away from your face.
        picture:
          - table-top 56 60 80
          - spray-bottle 30 30 54 rotate=20
          - drops 66 52 18
      - text: Wipe the whole table.
        picture:
          - table-top 50 50 98
          - hand-flat 52 56 42 gloves=yellow
          - cloth 0 -2 38 held
          - arrow-both 50 14 40
      - text: Push in the chairs.
        picture:
          - table 73 78 54
          - chair 60 72 52
          - figure-push 42 54 90 outfit=apron gloves=yellow
          - arrow-right 78 36 28

  - key: bus-dishes
    title: Bus dishes
    spoken_text: Time to bus the dishes.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [clear tables, busser, dirty dishes, bus tub, restaurant]
    person: sam
    picture:
      - table 76 80 46
      - figure-carry 33 52 94 outfit=apron
      - bus-tub-full 10 -5 48 held
    steps:
      - text: Wait until the guests leave.
        picture:
          - table 26 80 50
          - dish-stack 26 62 30
          - figure-walk 70 54 86 partner
          - arrow-right 36 28 30
      - text: Ask for help with broken glass.
        picture:
          - bust-raise-hand 34 66 68 face=talk outfit=apron
          - broken-drinking-glass 78 68 44
          - emoji:warning 82 24 28
      - text: Put the dishes in the tub.
        picture:
          - bus-tub 56 68 76
          - dish-stack 26 26 48
          - arrow-curved 66 28 34
      - text: Carry the tub to the sink.
        picture:
          - utility-sink 76 72 48
          - figure-carry 33 52 94 outfit=apron
          - bus-tub-full 4 -4 38 held
          - arrow-right 80 28 26
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: roll-silverware
    title: Roll silverware
    spoken_text: Time to roll the silverware.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [cutlery, utensils, napkin rolls, flatware, wrap]
    person: nia
    picture:
      - dinner-napkin-folded 36 42 70
      - silverware-roll 82 50 78
      - hand-pinch 26 76 40 flip rotate=-35 gloves=purple
      - arrow-right 58 78 24
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Put on clean gloves.
        picture:
          - hands-open 50 46 100 gloves=purple
      - text: Lay a napkin flat.
        picture:
          - dinner-napkin 48 46 88
          - hand-flat 72 74 42 rotate=-30 gloves=purple
      - text: Put a fork, knife and spoon on it.
        picture:
          - dinner-napkin 50 50 98
          - silverware-set 50 46 62
      - text: Fold up the bottom corner.
        picture:
          - dinner-napkin-folded 50 48 94
          - arrow-up 50 82 30
          - hand-pinch 76 64 38 gloves=purple
      - text: Roll the napkin up tight.
        picture:
          - silverware-roll 50 50 96
          - hand-hold 70 70 44 gloves=purple
          - arrow-curved 22 56 32

  - key: run-the-dish-machine
    title: Run the dish machine
    spoken_text: Time to run the dish machine.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [commercial dishwasher, dish room, dish rack, sanitize]
    person: marcus
    picture:
      - dish-machine-open 66 64 66
      - figure-reach-down 35 53 92 outfit=apron
      - dish-machine-rack 62 63 36
    steps:
      - text: Put the dishes in the rack.
        picture:
          - dish-machine-rack 46 70 78
          - hand-give 76 22 42
          - plate -14 0 38 held
          - arrow-down 20 24 28
      - text: Spray off the food.
        picture:
          - dish-machine-rack 42 74 70
          - dish-sprayer 56 36 68
      - text: Slide the rack into the machine.
        picture:
          - dish-machine-open 58 50 84
          - dish-machine-rack 46 50 44
          - arrow-right 13 50 22
      - text: Pull the handle down to start.
        picture:
          - dish-machine 46 52 88
          - hand-grip 60 62 32
          - arrow-down 89 30 30
      - text: Wait until it stops. The steam is hot.
        picture:
          - dish-machine 40 60 76
          - heat 40 15 26
          - timer 80 24 36
      - text: Take out the rack with clean hands.
        picture:
          - dish-machine-open 40 56 76
          - hand-hold 85 62 28
          - dish-machine-rack -20 -8 46 held
          - sparkle 82 24 28

  - key: scrub-pots
    title: Scrub pots
    spoken_text: Time to scrub the pots.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [pans, pot washing, scour, dish room]
    person: omar
    picture:
      - stockpot-dirty 44 60 78
      - hand-hold 72 26 42 rotate=-30 gloves=purple
      - dish-sponge -10 0 34 held
      - suds 24 28 34
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=purple
      - text: Wait until the pot is cool.
        picture:
          - stockpot-dirty 38 66 64
          - heat 38 22 32
          - timer 79 28 38
      - text: Scrape the food into the trash.
        picture:
          - trash-can 34 72 54
          - stockpot-dirty 68 28 52 rotate=-115
          - crumbs 38 44 32 rotate=-60
          - spoon 32 24 46 flip rotate=25
      - text: Scrub the pot in soapy water.
        picture:
          - stockpot-dirty 46 46 84
          - suds 22 76 40
          - hand-flat 68 72 42 rotate=-30 gloves=purple
          - dish-sponge 0 -9 36 held
      - text: Rinse the pot.
        picture:
          - stockpot 52 70 56
          - faucet-running 50 36 70
      - text: Dip the pot in the sanitizer.
        picture:
          - stockpot 54 42 52
          - sink-of-suds 46 56 82
          - arrow-down 87 20 28
      - text: Set it upside down to dry.
        picture:
          - tray 48 74 90 color=teal
          - stockpot-upside-down 48 48 70
          - drops 86 24 22

  - key: refill-napkins
    title: Refill napkins
    spoken_text: Time to refill the napkins.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [napkin holder, napkin dispenser, restock, dining room]
    person: grace
    picture:
      - napkin-holder 38 60 76
      - salt-shaker-closed 86 76 36
      - hand-give 82 18 32
      - napkin-stack -9 0 34 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Get a stack of napkins.
        picture:
          - hand-give 72 58 52
          - napkin-stack -20 -8 74 held
      - text: Put the napkins in the holder.
        picture:
          - napkin-holder-empty 58 60 78
          - napkin-stack 26 26 48
          - arrow-curved 66 26 32
      - text: Put the holder back on the table.
        picture:
          - table-top 50 60 90
          - napkin-holder 48 42 54
          - arrow-down 86 22 28

  - key: fill-salt-shakers
    title: Fill salt shakers
    spoken_text: Time to fill the salt shakers.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [salt and pepper, condiments, refill, side work]
    person: emma
    picture:
      - salt-shaker-closed 18 74 48
      - salt-shaker-open 48 72 52
      - pour-stream 51 47 26 flip color=white
      - salt-canister 73 25 50 rotate=-105
    steps:
      - text: Twist off the lid.
        picture:
          - salt-shaker-open 38 60 76
          - hand-pinch 64 18 42
          - salt-shaker-lid -11 0 36 held
          - arrow-circular 78 56 30 flip
      - text: Put the funnel in the shaker.
        picture:
          - salt-shaker-open 42 67 62
          - kitchen-funnel 42 26 46
          - arrow-down 80 44 32
      - text: Pour in the salt slowly.
        picture:
          - kitchen-funnel 30 50 32
          - salt-shaker-open 30 73 52
          - pour-stream 34 34 20 flip color=white
          - salt-canister 62 22 56 rotate=-88
      - text: Twist the lid on tight.
        picture:
          - salt-shaker-closed 36 54 88
          - hand-pinch 64 28 44
          - arrow-circular 78 66 30

  - key: wash-vegetables
    title: Wash vegetables
    spoken_text: Time to wash the vegetables.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [rinse produce, veggies, food prep, colander]
    person: priya
    picture:
      - faucet-running 48 32 62
      - vegetable-colander 50 68 72
      - drops 82 30 22
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Put the vegetables in the strainer.
        picture:
          - vegetable-colander 46 66 76
          - hand-hold 66 18 36
          - emoji:bell-pepper -12 2 32 held
          - arrow-down 18 20 28
      - text: Rinse them in cold water.
        picture:
          - faucet-running 42 33 64
          - hand-palm-up 60 77 66
          - emoji:tomato -8 -17 40 held
          - drops 78 48 22
      - text: Scrub off the dirt.
        picture:
          - emoji:potato 42 68 60 rotate=50
          - hand-hold 68 34 40
          - vegetable-brush -16 4 50 held
          - arrow-both 42 14 34
      - text: Let the water drain.
        picture:
          - vegetable-colander 50 40 80
          - drops 38 85 24
          - drops 64 85 24

  - key: portion-food
    title: Portion food
    spoken_text: Time to portion the food.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [weigh food, servings, food prep, fruit cups, scale]
    person: mei
    picture:
      - food-scale 40 60 78
      - portion-cup 40 39 48
      - hand-grip 84 22 28 gloves=purple
      - fruit-spoonful -12 -3 42 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Put on clean gloves.
        picture:
          - hands-open 50 46 100 gloves=purple
      - text: Put a cup on the scale.
        picture:
          - food-scale 44 60 78
          - portion-cup-empty 44 39 48
          - arrow-down 82 30 30
      - text: Scoop the food into the cup.
        picture:
          - fruit-salad-tub 28 76 52
          - portion-cup-empty 76 74 46
          - hand-grip 38 32 32 rotate=15 gloves=purple
          - fruit-spoonful 18 -2 64 held flip
      - text: Check the weight.
        picture:
          - food-scale 42 58 80
          - portion-cup 42 36 50
          - hand-point 72 74 38 rotate=-90 gloves=purple
      - text: Press the lid on.
        picture:
          - portion-cup-closed 46 66 76
          - hand-give 56 40 58 gloves=purple
          - arrow-down 46 14 24

  - key: serve-an-order
    title: Serve an order
    spoken_text: Time to serve an order.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [food runner, waiter, server, deliver food]
    person: ben
    picture:
      - figure-sit-at-table 68 66 64 flip partner
      - figure-carry 33 52 94 outfit=apron
      - meal-tray 8 -7 42 held
    steps:
      - text: Check the table number on the ticket.
        picture:
          - order-ticket 40 50 92
          - hand-press 70 38 46
      - text: Pick up the tray with both hands.
        picture:
          - meal-tray 50 42 76
          - hand-give 82 68 32
          - hand-give 18 68 32 flip
          - arrow-up 50 84 24
      - text: Walk slowly to the table.
        picture:
          - table 76 80 46
          - table-number 82 56 34
          - figure-carry 33 52 94 outfit=apron
          - meal-tray 4 -5 36 held
      - text: Put the food on the table.
        picture:
          - table-top 50 58 92
          - meal-tray 46 44 60
          - arrow-down 86 20 28
      - text: Say, "Enjoy your meal."
        picture:
          - bust 24 74 52 face=talk outfit=apron
          - bust-at-table 72 72 56 partner
          - speech-bubble 46 25 48
          - emoji:hamburger 0 0 26 held

  - key: pack-a-takeout-order
    title: Pack a takeout order
    spoken_text: Time to pack a takeout order.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [to go, carryout, bag food, delivery order]
    person: anna
    picture:
      - takeout-bag-open 66 64 68
      - takeout-box-open 24 34 46
      - arrow-curved 62 20 30
      - emoji:cup-with-straw 22 78 38
    steps:
      - text: Read the order ticket.
        picture:
          - bust 28 72 56 face=look outfit=apron
          - order-ticket 73 40 74
      - text: Put the box in the bag.
        picture:
          - takeout-bag-open 62 64 70
          - takeout-box 26 24 48
          - arrow-curved 66 20 30
      - text: Add napkins and a fork.
        picture:
          - takeout-bag-open 50 68 62
          - napkin-stack 22 24 40
          - fork 78 26 46 rotate=105
          - arrow-down 52 30 28
      - text: Fold the bag closed.
        picture:
          - takeout-bag 44 54 88
          - hand-pinch 76 26 42
          - arrow-down 40 12 20
      - text: Give the bag to the customer.
        picture:
          - figure-hold 76 50 98 flip partner
          - figure-hold 26 50 98 outfit=apron
          - takeout-bag 16 4 40 held

  - key: pour-water-for-guests
    title: Pour water for guests
    spoken_text: Time to pour water for the guests.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [refill drinks, pitcher, fill glasses, water service]
    person: walter
    picture:
      - bust-at-table 36 64 72 partner
      - glass-of-water 56 74 28
      - serving-pitcher-pouring 74 42 50
      - hand-hold 86 20 26 rotate=-30
    steps:
      - text: Fill the pitcher with water.
        picture:
          - serving-pitcher 54 70 56
          - faucet-running 48 34 66
      - text: Ask if the guest wants water.
        picture:
          - bust 24 74 52 face=talk outfit=apron
          - bust-at-table 72 72 56 partner
          - question-bubble 46 25 48
          - glass-of-water 0 0 26 held
      - text: Pour slowly into the glass.
        picture:
          - glass-empty 26 76 42
          - serving-pitcher-pouring 52 44 72
          - hand-hold 74 17 34 rotate=-10

  - key: put-on-a-hairnet-and-apron
    title: Put on a hairnet and apron
    spoken_text: Time to put on your hairnet and apron.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [hair net, kitchen uniform, food safety, hair cover]
    person: kai
    picture:
      - bust 32 63 74 outfit=apron
      - hairnet 0 -11.5 43 held
      - work-apron 75 44 50
    steps:
      - text: Put the hairnet on your head.
        picture:
          - bust-hands-on-head 50 57 86
          - hairnet 0 4 54 held
          - arrow-down 88 18 24
      - text: Tuck in all your hair.
        picture:
          - bust 44 54 92
          - hairnet 0 -15 54 held
          - hand-press 76 46 38
      - text: Put the apron over your head.
        picture:
          - bust 26 72 56
          - work-apron 68 46 60
          - arrow-curved 36 22 32 flip
      - text: Tie the apron strings.
        picture:
          - apron-bow 50 46 90
          - hand-pinch 80 68 36
          - hand-pinch 20 68 36 flip
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: put-cookie-dough-on-trays
    title: Put cookie dough on trays
    spoken_text: Time to put cookie dough on the trays.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [bakery, baking sheet, scoop cookies, pan cookies]
    person: nia
    picture:
      - sheet-pan-with-dough 50 68 96
      - hand-grip 70 26 34 gloves=purple
      - cookie-scoop -16 -2 62 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Put on clean gloves.
        picture:
          - hands-open 50 46 100 gloves=purple
      - text: Put parchment paper on the tray.
        picture:
          - sheet-pan 50 72 90
          - hand-pinch 78 24 40 gloves=purple
          - paper-blank -20 4 54 held rotate=80
          - arrow-down 11 34 26
      - text: Scoop one ball of dough.
        picture:
          - cookie-dough-bowl 40 68 72
          - hand-grip 78 28 34 rotate=-20 gloves=purple
          - cookie-scoop -15 -2 58 held
      - text: Space out the dough on the tray.
        picture:
          - sheet-pan-started 48 70 92
          - hand-grip 34 24 32 gloves=purple
          - cookie-scoop 16 -2 54 held flip
          - arrow-down 66 52 28

  - key: fill-the-ice-bin
    title: Fill the ice bin
    spoken_text: Time to fill the ice bin.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [ice machine, ice scoop, drink station, restock ice]
    person: omar
    picture:
      - ice-bin 44 68 70
      - ice-cubes-falling 34 44 24
      - hand-grip 80 20 30 rotate=-25
      - ice-scoop -17 0 54 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Open the ice machine.
        picture:
          - ice-machine 70 60 72
          - figure-reach 33 53 92 outfit=apron
          - arrow-up 72 14 22
      - text: Scoop ice into the ice bucket.
        picture:
          - ice-bucket 34 72 54
          - hand-grip 78 24 32 rotate=-25
          - ice-scoop -19 0 60 held
          - arrow-down 72 68 26
      - text: Carry the bucket to the bin.
        picture:
          - ice-bin-closed 80 80 38
          - figure-carry 33 52 94 outfit=apron
          - ice-bucket 4 0 36 held
          - arrow-right 80 46 26
      - text: Pour the ice into the bin.
        picture:
          - ice-bin 40 72 62
          - ice-cubes-falling 36 44 26
          - ice-bucket 68 28 52 rotate=-110
      - text: Close the lid.
        picture:
          - ice-bin-closed 46 62 84
          - hand-give 62 42 52
          - arrow-down 30 22 30

  - key: label-food-containers
    title: Label food containers
    spoken_text: Time to label the food containers.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [date labels, day dots, food storage, stickers]
    person: sam
    picture:
      - prep-container-labeled 42 50 88
      - hand-pinch 78 64 40
    steps:
      - text: Write the food name on a label.
        picture:
          - date-label-blank 42 62 78
          - emoji:carrot 24 65 22
          - hand-pinch 78 40 40
          - emoji:pen -7 8 44 held
      - text: Write today's date on the label.
        picture:
          - date-label 40 70 72
          - wall-calendar 24 24 40
          - hand-pinch 81 44 34
          - emoji:pen -1 6 38 held
      - text: Stick the label on the container.
        picture:
          - prep-container 34 54 72
          - hand-pinch 82 62 34
          - date-label -10 0 38 held rotate=10
          - arrow-left 80 34 26
      - text: Put the container in the fridge.
        picture:
          - fridge-open 64 52 74
          - prep-container-labeled 20 66 40
          - arrow-curved 26 30 30
