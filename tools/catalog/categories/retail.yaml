name: Retail
position: 170
tile: pink
synonyms: [store]
tasks:
  - key: stock-shelves
    title: Stock shelves
    spoken_text: Time to stock the shelves.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [restock, store, groceries, fill, products]
    person: anna
    picture:
      - store-shelf-gap 68 61 70 flip
      - figure-hold 30 52 94 outfit=apron
      - can 6 2 20 held color=red
    steps:
      - text: Bring the box to the shelf.
        picture:
          - store-shelf-gap 76 70 50
          - figure-carry 33 52 94 outfit=apron
          - box-closed 0 -1 34 held
      - text: Open the box.
        picture:
          - box-open 50 60 80
          - can -11 -4 30 held color=red
          - can 11 -4 30 held color=red
          - arrow-curved 80 20 28
      - text: Find the same item on the shelf.
        picture:
          - store-shelf-gap 64 50 70
          - can 14 52 32 color=red
          - highlight-ring 50 51 36
      - text: Put the item on the shelf.
        picture:
          - store-shelf-gap 44 50 86
          - hand-hold 72 53 36
          - can -9 -2 24 held color=red
      - text: Turn the labels to the front.
        picture:
          - can-back 24 66 60 color=red
          - can 74 66 60 color=red
          - arrow-curved 52 22 40

  - key: bag-groceries
    title: Bag groceries
    spoken_text: Time to bag the groceries.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [bagging, bagger, checkout, pack bags, courtesy clerk]
    person: marcus
    picture:
      - bust 30 66 68 outfit=apron
      - checkout-bag-full 72 66 64
      - arrow-curved 68 20 28
    steps:
      - text: Open a bag.
        picture:
          - checkout-bag 50 46 88
          - hand-pinch 84 42 30
          - hand-pinch 16 42 30 flip
          - arrow-both 50 14 38
      - text: Put heavy items in first.
        picture:
          - checkout-bag 46 60 76
          - can 0 -14 40 held color=red
          - arrow-down 82 30 32
      - text: Put soap and cleaners in their own bag.
        picture:
          - checkout-bag-full 22 70 50
          - checkout-bag 68 60 74
          - spray-bottle 0 -10 52 held
      - text: Put eggs and bread on top.
        picture:
          - checkout-bag 48 58 80
          - emoji:bread -10 -8 38 held
          - emoji:egg 14 -4 28 held
          - arrow-down 86 24 28
      - text: Give the bag to the customer.
        picture:
          - figure-hold 76 50 98 flip partner
          - figure-hold 26 50 98 outfit=apron
          - checkout-bag-full 16 -4 40 held

  - key: collect-carts
    title: Collect carts
    spoken_text: Time to collect the shopping carts.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [shopping carts, buggies, parking lot, cart corral]
    person: kai
    picture:
      - cart-row 67 73 62
      - figure-push 36 58 80 outfit=vest
    steps:
      - text: Put on your safety vest.
        picture:
          - reflective-vest 50 50 90
      - text: Stop and look both ways for cars.
        picture:
          - bust 50 70 60 outfit=vest face=look
          - emoji:automobile 20 30 36 flip
          - emoji:automobile 80 30 36
          - arrow-both 50 14 34
      - text: Push up to five carts together.
        picture:
          - shopping-cart 24 64 42
          - cart-row 68 60 60
          - arrow-right 44 24 36
      - text: Push the carts slowly to the store.
        picture:
          - store-entrance 72 30 52
          - cart-row 62 77 52
          - figure-push 33 62 72 outfit=vest
      - text: Line up the carts by the door.
        picture:
          - store-entrance 62 42 72
          - cart-row 34 73 60
          - check 84 84 24

  - key: greet-customers
    title: Greet customers
    spoken_text: Time to greet the customers.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [greeter, welcome, say hello, front door]
    person: walter
    picture:
      - store-entrance 72 34 54
      - bust-wave 36 64 72 outfit=apron face=grin
    steps:
      - text: Stand by the front door.
        picture:
          - store-entrance 62 58 72
          - figure-stand 20 56 82 outfit=apron
      - text: Smile at the customer.
        picture:
          - bust 32 64 72 outfit=apron face=grin
          - figure-walk 78 58 76 flip partner
      - text: Say, "Hello, welcome."
        picture:
          - bust-wave 40 61 78 outfit=apron face=talk
          - speech-lines 78 20 36
      - text: Offer a basket.
        picture:
          - figure-hold 78 50 98 flip partner
          - figure-hold 26 50 98 outfit=apron
          - store-basket 13 11 38 held color=red

  - key: put-on-price-tags
    title: Put on price tags
    spoken_text: Time to put on the price tags.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [pricing, price stickers, label gun, tagging]
    person: priya
    picture:
      - can 32 60 74 color=red
      - hand-pinch 79 34 38
      - price-sticker -14 4 44 held rotate=-10
    steps:
      - text: Find the price on the list.
        picture:
          - price-list 42 46 84 color=red
          - hand-press 78 52 40
      - text: Set the price on the label gun.
        picture:
          - price-label-gun 42 58 76
          - price-sticker 78 18 36
          - arrow-circular 84 52 24
      - text: Squeeze the handle to get a tag.
        picture:
          - hand-hold 74 70 44
          - price-label-gun -20 -18 82 held
      - text: Press the tag on the item.
        picture:
          - can-priced 40 52 88 color=red
          - hand-press 77 54 42
      - text: Put the item on the shelf.
        picture:
          - store-shelf-gap 44 50 86
          - hand-hold 74 53 36
          - can-priced -11 -2 30 held color=red

  - key: sort-clothes-by-size
    title: Sort clothes by size
    spoken_text: Time to sort the clothes by size.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [sizing, clothing rack, small medium large, apparel]
    person: emma
    picture:
      - garment-rail-sized 50 50 94
    steps:
      - text: Look at the size tag.
        picture:
          - garment-size-medium 50 50 94 color=green
          - highlight-ring 50 57 50
      - text: Hang the small sizes first.
        picture:
          - garment-rail-small 50 56 84
          - arrow-down 33 12 20
      - text: Hang the medium sizes next.
        picture:
          - garment-rail-medium 50 56 84
          - arrow-down 50 12 20
      - text: Hang the large sizes last.
        picture:
          - garment-rail-large 50 56 84
          - arrow-down 64 12 20

  - key: check-expiration-dates
    title: Check expiration dates
    spoken_text: Time to check the expiration dates.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [expired, sell by, best before, rotate stock, old food]
    person: grace
    picture:
      - milk-carton-dated 34 54 82
      - calendar-day 79 24 38
      - emoji:magnifying-glass-tilted-left 76 68 42
    steps:
      - text: Look at today's date.
        picture:
          - bust 27 70 60 outfit=apron face=look
          - calendar-day 70 32 56
      - text: Find the date on the item.
        picture:
          - milk-carton-dated 40 50 90
          - hand-press 78 62 40
      - text: Put expired items in the box.
        picture:
          - box-open 48 64 68
          - milk-carton-dated 0 -14 54 held
          - emoji:cross-mark 80 18 24
      - text: Put the good items back on the shelf.
        picture:
          - milk-carton-fresh 26 62 64
          - shelf 74 70 48
          - check 26 16 26
          - arrow-curved 64 28 30
      - text: Give the box to your supervisor.
        picture:
          - figure-hold 76 50 98 flip partner outfit=badge
          - figure-hold 26 50 98 outfit=apron
          - milk-carton-dated 16 -16 24 held
          - box-open 16 -2 34 held

  - key: stock-produce
    title: Stock produce
    spoken_text: Time to stock the fruit and vegetables.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [fruit, vegetables, apples, grocery, display]
    person: omar
    picture:
      - produce-stand 67 66 62
      - figure-hold 27 52 94 outfit=apron
      - emoji:red-apple 5 -3 20 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Bring the crate to the display.
        picture:
          - produce-stand-low 76 75 44
          - figure-carry 33 52 94 outfit=apron
          - apple-crate 2 -2 36 held
      - text: Throw away any bad fruit.
        picture:
          - trash-can 46 75 46
          - hand-hold 72 28 38
          - apple-bruised -20 -2 48 held
          - arrow-down 14 46 26
      - text: Add the fresh fruit gently.
        picture:
          - produce-stand-low 44 56 82
          - hand-hold 80 44 34
          - emoji:red-apple -12 0 28 held
      - text: Check that the display is full.
        picture:
          - produce-stand 46 55 84
          - check 82 18 28

  - key: help-a-customer-find-an-item
    title: Help a customer find an item
    spoken_text: Help the customer find what they need.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [customer service, aisle, directions, where is]
    person: nia
    picture:
      - store-shelf 76 28 46
      - bust 21 74 52 partner face=talk
      - bust-point 64 72 56 outfit=apron
      - question 22 28 32
    steps:
      - text: Ask, "Can I help you?"
        picture:
          - bust 25 71 58 face=talk outfit=apron
          - bust 76 71 58 partner
          - speech-bubble 52 23 44
          - question 0 0 26 held
      - text: Listen to what the customer needs.
        picture:
          - bust-listen 27 71 58 outfit=apron
          - bust 77 71 58 partner face=talk
          - speech-bubble 56 22 42 flip
          - can 0 0 26 held color=red
      - text: Walk with the customer to the shelf.
        picture:
          - store-shelf 76 60 46
          - figure-walk 19 60 70 partner
          - figure-walk 44 60 74 outfit=apron
      - text: Point to the item.
        picture:
          - store-shelf 44 44 80
          - hand-press 66 68 52
      - text: Ask a coworker if you cannot find it.
        picture:
          - bust 25 71 58 face=talk outfit=apron
          - bust 76 71 58 partner outfit=apron
          - question-bubble 48 23 44
          - can 0 0 26 held color=red

  - key: scan-items
    title: Scan items
    spoken_text: Time to scan the items.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [cashier, barcode, register, checkout, ring up]
    person: mei
    picture:
      - barcode-box 26 44 66
      - hand-hold 83 74 32
      - barcode-scanner -14 -11 58 held
    steps:
      - text: Pick up one item.
        picture:
          - hand-hold 74 56 48
          - barcode-box -25 -6 78 held
      - text: Find the barcode.
        picture:
          - barcode-box 50 48 90
          - highlight-ring 50 63 64
      - text: Point the scanner at the barcode.
        picture:
          - can-back 26 46 70 color=red
          - hand-hold 83 79 32
          - barcode-scanner -14 -11 58 held
      - text: Listen for the beep.
        picture:
          - bust-hand-at-ear 32 66 68 outfit=apron
          - barcode-scanner 78 74 38 flip
          - sound-waves 74 40 28 flip
      - text: Put the item in the bag.
        picture:
          - checkout-bag 46 62 72
          - barcode-box 0 -18 46 held
          - arrow-down 82 30 32

  - key: stack-shopping-baskets
    title: Stack shopping baskets
    spoken_text: Time to stack the shopping baskets.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [hand baskets, collect baskets, front end]
    person: sam
    picture:
      - store-basket-stack 70 74 48 color=red
      - figure-reach 33 52 94 outfit=apron
      - store-basket 20 -8 46 held color=red
    steps:
      - text: Pick up the empty baskets.
        picture:
          - store-basket 46 66 72 color=red
          - hand-grip 46 38 34 rotate=180
          - arrow-up 86 30 30
      - text: Throw away any trash inside.
        picture:
          - store-basket 26 76 46 color=red
          - trash-can 74 70 50
          - emoji:receipt 30 42 28 rotate=-15
          - arrow-curved 60 26 36
      - text: Wipe the handles.
        picture:
          - store-basket 48 58 86 color=red
          - hand-give 74 28 44
          - cloth -8 0 32 held
      - text: Put one basket inside another.
        picture:
          - store-basket-stack 44 70 56 color=red
          - store-basket 44 23 54 color=red
          - arrow-down 84 44 32
      - text: Put the stack by the front door.
        picture:
          - store-entrance 62 44 72
          - store-basket-stack 26 74 46 color=red

  - key: clear-the-fitting-room
    title: Clear the fitting room
    spoken_text: Time to clear the fitting room.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [dressing room, changing room, go backs, rehang]
    person: anna
    picture:
      - fitting-room-messy 64 56 70 color=green
      - figure-reach 30 55 86 outfit=apron
      - garment-on-hanger 1 14 36 held color=yellow
    steps:
      - text: Ask if anyone is inside.
        picture:
          - fitting-room-closed 68 60 62
          - bust 24 74 52 outfit=apron face=talk
          - speech-bubble 26 24 38
          - question 0 0 22 held
      - text: Open the curtain when the room is empty.
        picture:
          - fitting-room 50 50 92
          - arrow-left 44 70 30
      - text: Pick up the clothes.
        picture:
          - fitting-room 68 42 60
          - figure-squat 34 52 92 outfit=apron
          - shirt 6 2 34 held color=green rotate=20
      - text: Put each item on a hanger.
        picture:
          - hanger 28 26 48
          - garment-on-hanger 64 60 72 color=green
          - arrow-right 20 68 26
      - text: Hang the clothes back on the rack.
        picture:
          - garment-rail 46 52 86
          - garment-on-hanger 66 46 52 color=blue
          - hand-pinch 82 20 30
