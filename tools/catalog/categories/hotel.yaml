name: Hotel
position: 200
tile: orange
tasks:
  - key: strip-a-bed
    title: Strip a bed
    spoken_text: Time to take the sheets off the bed.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [remove sheets, linens, bedding, housekeeping]
    person: priya
    picture:
      - bed-bare 66 74 64
      - figure-hold 26 51 96 gloves=yellow
      - bedding-pulled 22 15 52 held
      - arrow-left 66 30 30
    steps:
      - text: Put on gloves.
        picture:
          - hands-open 50 46 100 gloves=yellow
      - text: Take off the blanket.
        picture:
          - bed-covered 56 66 82
          - hand-pinch 20 26 36 flip gloves=yellow
          - bedding-pulled -26 19 60 held flip color=purple
          - arrow-left 62 16 28
      - text: Pull off the pillowcases.
        picture:
          - pillow-half-covered 60 56 76
          - hand-pinch 18 54 34 flip gloves=yellow
          - arrow-left 36 20 32
      - text: Pull off the sheets.
        picture:
          - bed-bare 56 66 82
          - hand-pinch 20 34 36 flip gloves=yellow
          - bedding-pulled -26 19 60 held flip
          - arrow-left 62 20 28
      - text: Put the sheets in the laundry cart.
        picture:
          - linen-cart 60 66 66
          - bedding-pulled 24 22 42
          - arrow-curved 64 20 30
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: put-on-pillowcases
    title: Put on pillowcases
    spoken_text: Time to put on the pillowcases.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [pillows, pillow covers, linens, housekeeping]
    person: anna
    picture:
      - bed-covered 72 80 50
      - figure-hold 26 51 98
      - pillow-half-covered 28 -8 62 held
      - arrow-left 72 14 28
    steps:
      - text: Get a clean pillowcase.
        picture:
          - pillow 30 22 48
          - hand-give 76 68 44
          - pillowcase-empty -22 -4 72 held
      - text: Push the pillow all the way in.
        picture:
          - pillow-half-covered 42 58 80
          - hand-flat 80 62 38 rotate=-60
          - arrow-left 56 20 34
      - text: Put the pillow on the bed.
        picture:
          - bed-covered 52 64 88
          - pillow-covered 30 22 42
          - arrow-down 64 26 28

  - key: fold-towels
    title: Fold towels
    spoken_text: Time to fold the towels.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [linens, laundry room, bath towels, housekeeping]
    person: grace
    picture:
      - bust-at-table 50 50 100 face=down
      - bath-towel-half-folded -12 0 42 held
      - bath-towel-stack 78 72 36
    steps:
      - text: Lay the towel flat.
        picture:
          - bath-towel-flat 50 44 96
          - hands-open 50 68 54
      - text: Fold the towel in half.
        picture:
          - bath-towel-half-folded 48 62 88
          - arrow-curved 56 18 34
          - hand-pinch 80 42 34
      - text: Fold it in half again.
        picture:
          - bath-towel-quarter-folded 44 54 88
          - arrow-curved 56 20 34
          - hand-pinch 82 60 32
      - text: Stack the folded towels.
        picture:
          - bath-towel-stack 42 58 80
          - arrow-down 86 34 30
          - hand-give 56 18 44

  - key: restock-toiletries
    title: Restock toiletries
    spoken_text: Time to restock the toiletries.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [amenities, shampoo, soap, guest bathroom, housekeeping]
    person: mei
    picture:
      - toiletry-tray 46 60 88
      - hand-pinch 78 20 38
      - shampoo-bottle -1 10 34 held color=orange
    steps:
      - text: Throw away the used soap.
        picture:
          - trash-can 44 68 62
          - hand-pinch 66 16 42
          - guest-soap -8 6 34 held
          - arrow-down 84 54 26
      - text: Get new supplies from the cart.
        picture:
          - housekeeping-cart 36 62 68
          - hand-hold 84 32 28
          - toiletry-bottles -10 -6 48 held
      - text: Set out the shampoo and lotion.
        picture:
          - table-top 50 62 86
          - toiletry-bottles 46 40 72
          - arrow-down 84 24 28
      - text: Set out a new bar of soap.
        picture:
          - sink-basin 44 66 80
          - hand-pinch 50 18 40
          - guest-soap -12 8 38 held
          - arrow-down 86 28 26

  - key: load-the-housekeeping-cart
    title: Load the housekeeping cart
    spoken_text: Time to load the housekeeping cart.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [supply cart, stock the cart, linens, trolley]
    person: marcus
    picture:
      - housekeeping-cart 68 67 62
      - figure-hold 26 51 96
      - bath-towel-stack 9 -9 26 held
    steps:
      - text: Put sheets on the bottom shelf.
        picture:
          - housekeeping-cart-with-sheets 58 52 82
          - arrow-right 15 70 28
      - text: Put towels on the next shelf.
        picture:
          - housekeeping-cart-with-towels 62 62 72
          - bath-towel-stack 22 22 40
          - arrow-curved 60 22 32
      - text: Put soap and toilet paper on top.
        picture:
          - housekeeping-cart-with-towels 46 66 64
          - guest-soap 30 26 36
          - toilet-paper-spare 64 26 36
          - arrow-down 89 44 26

  - key: enter-a-guest-room
    title: Enter a guest room
    spoken_text: Time to go to the next guest room.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [knock, hotel room, key card, housekeeping]
    person: nia
    picture:
      - guest-room-door 70 50 94
      - figure-reach 37 54 90 outfit=apron
      - knock-lines 62 46 20
      - housekeeping-cart 22 80 40
    steps:
      - text: Do not go in if a sign hangs on the door.
        picture:
          - door-hanger-sign 50 50 98
      - text: Knock three times.
        picture:
          - guest-room-door 56 50 96
          - hand-grip 34 60 46 rotate=35
          - knock-lines 58 44 26 rotate=-30
      - text: Say "Housekeeping" and wait.
        picture:
          - guest-room-door 76 58 74
          - bust 27 73 54 face=talk outfit=badge
          - speech-bubble 32 24 44
          - housekeeping-cart 0 0 24 held
      - text: Tap your key card on the lock.
        picture:
          - key-card-lock 42 50 82
          - hand-give 78 38 42
          - key-card -12 -2 36 held
      - text: Open the door slowly.
        picture:
          - guest-room-door-open 62 50 92
          - figure-walk-hold 29 57 82 outfit=badge

  - key: deliver-luggage
    title: Deliver luggage
    spoken_text: Time to deliver the luggage.
    age: [teen, adult]
    setting: work
    synonyms: [bellhop, porter, suitcases, bags, bell cart]
    person: ben
    picture:
      - luggage-cart 68 62 72
      - figure-push 39 56 86 outfit=badge
    steps:
      - text: Check the room number on the tag.
        picture:
          - guest-suitcase 36 38 66 color=purple
          - luggage-tag 66 62 60 rotate=15
          - hand-point 30 80 32 rotate=65
      - text: Bend your knees to lift the bag.
        picture:
          - figure-squat 38 50 100 outfit=badge
          - guest-suitcase 4 2 40 held color=purple
          - arrow-up 76 42 30
      - text: Put the bags on the cart.
        picture:
          - luggage-cart-empty 64 60 76
          - guest-suitcase 22 30 42 color=purple
          - arrow-curved 58 54 32
      - text: Push the cart to the room.
        picture:
          - guest-room-door 80 52 62
          - luggage-cart 54 70 54
          - figure-push 32 64 68 outfit=badge
          - arrow-right 46 18 28
      - text: Knock on the door.
        picture:
          - guest-room-door 56 50 96
          - hand-grip 34 60 46 rotate=35
          - knock-lines 58 44 26 rotate=-30
      - text: Give the bags to the guest.
        picture:
          - figure-hold 76 50 98 flip partner
          - figure-hold 26 50 98 outfit=badge
          - guest-suitcase 16 2 38 held color=purple

  - key: set-up-the-breakfast-bar
    title: Set up the breakfast bar
    spoken_text: Time to set up the breakfast bar.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [buffet, continental breakfast, pastries, breakfast attendant]
    person: emma
    picture:
      - bust 50 31 58 outfit=apron
      - breakfast-buffet 50 51 96 color=orange
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Put on clean gloves.
        picture:
          - hands-open 50 46 100 gloves=purple
      - text: Set out the plates and cups.
        picture:
          - buffet-table 50 56 86
          - dish-stack 44 45 62
          - arrow-down 86 30 28
      - text: Set out the bread and bagels.
        picture:
          - buffet-table 50 56 86
          - pastry-basket 44 43 64
          - arrow-down 87 30 28
      - text: Set out the fruit.
        picture:
          - buffet-table 50 56 86
          - buffet-fruit-bowl 44 41 62
          - arrow-down 87 30 28
      - text: Set out the juice and milk.
        picture:
          - buffet-table 50 56 86
          - serving-pitcher 32 44 48 color=orange
          - milk-carton 70 43 48
          - arrow-down 52 13 22

  - key: collect-room-service-trays
    title: Collect room service trays
    spoken_text: Time to collect the room service trays.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [pick up trays, dirty dishes, hallway, in-room dining]
    person: kai
    picture:
      - guest-room-door 74 48 78
      - figure-squat 32 50 100 outfit=apron
      - room-service-tray 14 -12 56 held
      - arrow-up 26 14 22
    steps:
      - text: Look for trays by the doors.
        picture:
          - guest-room-door 72 44 80
          - room-service-tray 66 82 48
          - figure-stand 20 52 92 face=look outfit=apron
          - gaze-line 42 46 26 rotate=55
      - text: Bend your knees to pick up the tray.
        picture:
          - figure-squat 36 50 100 outfit=apron
          - room-service-tray 10 -16 46 held
          - arrow-up 76 28 28
      - text: Put the tray on the cart.
        picture:
          - service-cart 48 64 70
          - room-service-tray 50 32 54
          - arrow-down 88 34 28
      - text: Push the cart to the kitchen.
        picture:
          - service-cart 70 71 54
          - room-service-tray 73 53 42
          - figure-push 40 55 88 outfit=apron
          - arrow-right 76 22 28
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
