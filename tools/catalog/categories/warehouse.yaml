name: Warehouse
position: 190
tile: purple
tasks:
  - key: build-a-box
    title: Build a box
    spoken_text: Time to build a box.
    age: [teen, adult]
    setting: work
    synonyms: [assemble box, make a carton, tape gun, cardboard]
    person: marcus
    picture:
      - box-flat 27 28 50
      - box-open 66 68 60
      - arrow-curved 72 24 32
    steps:
      - text: Get a flat box.
        picture:
          - hand-give 80 56 36
          - box-flat -30 -6 78 held
      - text: Open it into a square.
        picture:
          - hands-hold 50 60 80
          - box-open 0 -2 72 held
          - arrow-both 50 14 40
      - text: Fold in the bottom flaps.
        picture:
          - box-flaps-closing 50 60 80
          - arrow-curved 22 22 28
          - arrow-curved 78 22 28 flip
      - text: Keep your fingers away from the tape blade.
        picture:
          - tape-gun 72 52 60
          - hand-press 27 52 36 flip rotate=30
          - prohibited 26 52 50
      - text: Tape the flaps shut.
        picture:
          - box-taped 38 66 72
          - hand-hold 79 50 30
          - tape-gun -15 -12 58 held

  - key: pack-an-order
    title: Pack an order
    spoken_text: Time to pack an order.
    age: [teen, adult]
    setting: work
    synonyms: [packing, packer, shipping, bubble wrap, fulfillment]
    person: nia
    picture:
      - bust 30 62 76 outfit=vest face=down
      - box-open 68 72 56
      - emoji:teddy-bear 0 -10 36 held
      - arrow-down 72 22 26
    steps:
      - text: Check the items against the order.
        picture:
          - checklist 30 48 66
          - emoji:teddy-bear 76 62 44
      - text: Wrap each item.
        picture:
          - emoji:teddy-bear 46 38 62
          - packing-wrap 46 68 66
          - hand-give 82 70 32
      - text: Put the items in the box.
        picture:
          - box-open 46 62 74
          - emoji:teddy-bear 0 -14 46 held
          - arrow-down 84 22 30
      - text: Put the packing slip on top.
        picture:
          - box-open 44 64 70
          - paper 0 -14 46 held
          - hand-pinch 72 26 36
      - text: Keep your fingers away from the tape blade.
        picture:
          - tape-gun 72 52 60
          - hand-press 27 52 36 flip rotate=30
          - prohibited 26 52 50
      - text: Tape the box shut.
        picture:
          - box-taped 38 66 72
          - hand-hold 79 50 30
          - tape-gun -15 -12 58 held

  - key: label-packages
    title: Label packages
    spoken_text: Time to label the packages.
    age: [teen, adult]
    setting: work
    synonyms: [shipping label, address label, stickers, parcels]
    person: mei
    picture:
      - box-closed 40 46 78
      - hand-give 80 70 36
      - shipping-label -18 -8 46 held rotate=-8
    steps:
      - text: Match the label to the order.
        picture:
          - checklist 26 58 56
          - shipping-label 74 60 46
          - check 54 20 28
      - text: Peel off the label.
        picture:
          - shipping-label-peeled 42 58 78
          - hand-pinch 74 42 44
      - text: Stick the label on the box.
        picture:
          - box-closed 60 66 68
          - shipping-label 24 22 42
          - arrow-curved 62 20 30
      - text: Press the label flat.
        picture:
          - box-labeled 46 40 84
          - hand-flat 68 74 44
          - arrow-both 28 86 32
      - text: Put the box with the outgoing packages.
        picture:
          - emoji:delivery-truck 72 28 50 flip
          - box-labeled 34 70 58
          - arrow-right 78 72 28 rotate=-45

  - key: pick-an-order
    title: Pick an order
    spoken_text: Time to pick an order.
    age: [teen, adult]
    setting: work
    synonyms: [picking, picker, pick list, pull items]
    person: ben
    picture:
      - warehouse-rack-gap 68 36 62 flip
      - figure-reach 33 52 94 outfit=vest
      - warehouse-tote 72 82 40
      - checklist 15 64 30
    steps:
      - text: Look at the pick list.
        picture:
          - bust-hold 50 50 100 outfit=vest face=down
          - checklist 0 -2 42 held
      - text: Look both ways for forklifts.
        picture:
          - bust 28 70 60 outfit=vest face=look
          - forklift 72 60 52 flip
          - arrow-both 30 22 38
      - text: Go to the shelf.
        picture:
          - warehouse-rack 72 62 52
          - figure-walk 26 54 90 outfit=vest
          - arrow-right 66 20 28
      - text: Take the item on the list.
        picture:
          - warehouse-rack-gap 44 50 82
          - hand-hold 78 50 34
          - box-closed -12 -2 26 held
      - text: Put the item in your tote.
        picture:
          - warehouse-tote 48 64 80
          - box-closed 0 -10 44 held
          - arrow-down 84 22 28
      - text: Check the item off the list.
        picture:
          - checklist 40 52 86
          - hand-pinch 78 44 36
          - emoji:pencil -3 4 40 held

  - key: lift-a-box-safely
    title: Lift a box safely
    spoken_text: Lift the box the safe way.
    age: [teen, adult]
    setting: work
    synonyms: [lifting, bend knees, back safety, carry, heavy]
    person: omar
    picture:
      - figure-squat 42 40 116 outfit=vest
      - box-closed 2 3 40 held
      - arrow-up 84 34 34
    steps:
      - text: Ask for help if the box is heavy.
        picture:
          - figure-hold 78 50 98 flip partner outfit=vest
          - figure-hold 24 50 98 outfit=vest face=talk
          - box-closed 18 2 44 held
          - question 51 17 22
      - text: Stand close to the box.
        picture:
          - figure-stand 36 50 96 outfit=vest
          - box-closed 66 81 40
      - text: Bend your knees, with your back straight.
        picture:
          - figure-squat 48 42 112 outfit=vest
          - box-closed 80 83 34
          - arrow-down 14 46 32
      - text: Hold the box with both hands.
        picture:
          - hands-hold 50 52 94
          - box-closed 0 4 68 held
      - text: Stand up slowly, using your legs.
        picture:
          - figure-hold 42 50 96 outfit=vest
          - box-closed 8 -3 36 held
          - arrow-up 84 62 36
      - text: Carry the box close to your body.
        picture:
          - figure-carry 42 50 96 outfit=vest
          - box-closed 0 -1 36 held
          - arrow-right 80 76 28

  - key: use-a-hand-truck
    title: Use a hand truck
    spoken_text: Time to move boxes with the hand truck.
    age: [teen, adult]
    setting: work
    synonyms: [dolly, two wheeler, move boxes, cart]
    person: sam
    picture:
      - hand-truck-loaded 66 62 58 rotate=-22
      - figure-push 38 56 84 outfit=vest
    steps:
      - text: Stand the hand truck up.
        picture:
          - hand-truck 52 50 92
      - text: Load the heaviest box first.
        picture:
          - hand-truck 36 56 80
          - box-closed 72 50 40
          - arrow-down 72 18 26
      - text: Fasten the strap.
        picture:
          - hand-truck-strapped 42 50 92
          - hand-pinch 78 44 38
      - text: Tilt the hand truck back slowly.
        picture:
          - hand-truck-loaded 56 54 76 rotate=-25
          - arrow-curved 46 14 26 flip
      - text: Push it slowly and look ahead.
        picture:
          - hand-truck-loaded 62 65 54 rotate=-22
          - figure-push 36 59 78 outfit=vest
          - arrow-right 74 20 32

  - key: stack-a-pallet
    title: Stack a pallet
    spoken_text: Time to stack the pallet.
    age: [teen, adult]
    setting: work
    synonyms: [palletize, skid, stack boxes, load]
    person: anna
    picture:
      - pallet-partial 70 69 56
      - figure-carry 32 53 92 outfit=vest
      - box-closed 0 -1 28 held
    steps:
      - text: Check that the pallet is not broken.
        picture:
          - pallet 50 60 92
          - check 78 20 30
      - text: Bend your knees to lift each box.
        picture:
          - figure-squat 42 40 116 outfit=vest
          - box-closed 2 3 40 held
      - text: Put heavy boxes on the bottom.
        picture:
          - pallet-one-layer 50 46 92
          - arrow-down 50 28 34
      - text: Put lighter boxes on top.
        picture:
          - pallet-partial 54 56 82
          - box-closed 27 32 28
          - arrow-down 9 42 20
      - text: Keep all boxes inside the edges.
        picture:
          - pallet-stacked 46 56 80
          - check 82 18 30

  - key: flatten-boxes
    title: Flatten boxes
    spoken_text: Time to flatten the boxes.
    age: [teen, adult]
    setting: work
    synonyms: [break down boxes, cardboard, recycle, collapse]
    person: kai
    picture:
      - box-flat-pile 50 66 76
      - hands-open 50 46 50 rotate=180
      - arrow-down 12 34 28
      - arrow-down 88 34 28
    steps:
      - text: Check that the box is empty.
        picture:
          - bust 26 70 60 outfit=vest face=look
          - box-open 72 66 52
          - gaze-line 58 40 22 rotate=25
      - text: Pull off the tape.
        picture:
          - box-tape-peeled 40 58 76
          - hand-pinch 72 24 42
      - text: Open all the flaps.
        picture:
          - box-open 50 60 76
          - arrow-curved 22 20 28 flip
          - arrow-curved 78 20 28
      - text: Press the box flat.
        picture:
          - box-flat 50 44 92
          - hands-open 50 66 60
      - text: Put the cardboard in the recycling bin.
        picture:
          - box-flat 44 32 56 rotate=-15
          - recycling-bin 44 68 62
          - arrow-down 86 40 30

  - key: count-inventory
    title: Count inventory
    spoken_text: Time to count the inventory.
    age: [teen, adult]
    setting: work
    synonyms: [stock count, cycle count, tally, how many]
    person: priya
    picture:
      - boxes-counted 66 28 64
      - bust-hold 32 68 64 outfit=vest
      - inventory-sheet 0 -3 30 held
    steps:
      - text: Get the count sheet.
        picture:
          - hand-give 76 66 42
          - inventory-sheet -24 -14 78 held
      - text: Find the item on the shelf.
        picture:
          - warehouse-rack 50 50 88
          - highlight-ring 50 50 40
      - text: Touch each item as you count.
        picture:
          - boxes-counted 50 36 92
          - hand-press 68 68 48
      - text: Write down the number.
        picture:
          - inventory-sheet 34 54 82
          - hand-pinch 81 56 36
          - emoji:pencil -3 4 40 held
      - text: Give the sheet to your supervisor.
        picture:
          - figure-hold 76 50 98 flip partner outfit=badge
          - figure-hold 26 50 98 outfit=vest
          - inventory-sheet 16 -6 38 held

  - key: sort-parts
    title: Sort parts
    spoken_text: Time to sort the parts.
    age: [teen, adult]
    setting: work
    synonyms: [nuts and bolts, hardware, bins, kitting, assembly]
    person: emma
    picture:
      - parts-bin-bolts 26 72 48
      - parts-bin-nuts 74 72 48
      - hand-pinch 52 22 44
      - part-bolt -2 8 32 held
    steps:
      - text: Spread the parts on the table.
        picture:
          - table-top 50 52 96
          - parts-mixed 50 49 62
      - text: Pick up one part.
        picture:
          - hand-pinch 66 40 58
          - part-bolt -8 12 56 held
      - text: Find the bin with the same part.
        picture:
          - part-bolt 18 26 38
          - parts-bin-bolts 62 64 70
          - arrow-curved 52 20 30
      - text: Put the part in that bin.
        picture:
          - parts-bin-nuts 46 68 64
          - hand-pinch 68 18 38
          - part-nut -8 4 24 held
          - arrow-down 18 26 26
      - text: Check that the parts in each bin match.
        picture:
          - parts-bin-bolts 26 66 48
          - parts-bin-nuts 74 66 48
          - check 50 26 36

  - key: put-on-safety-gear
    title: Put on safety gear
    spoken_text: Time to put on your safety gear.
    age: [teen, adult]
    setting: work
    synonyms: [PPE, hard hat, safety vest, goggles, protective equipment]
    person: marcus
    picture:
      - bust 50 54 92 outfit=vest
      - work-safety-glasses 0 0 40 held
      - work-hard-hat 0 -19 52 held
    steps:
      - text: Put on your work boots.
        picture:
          - work-boot 60 40 66
          - work-boot 42 62 72
      - text: Put on your safety vest.
        picture:
          - reflective-vest 50 50 90
      - text: Put on your safety glasses.
        picture:
          - bust-hands-on-ears 50 50 100 outfit=vest
          - work-safety-glasses 0 0 44 held
      - text: Put on your hard hat.
        picture:
          - bust-hands-on-head 50 55 90 outfit=vest
          - work-safety-glasses 0 20 39 held
          - work-hard-hat 0 1 52 held
      - text: Put on your work gloves.
        picture:
          - hands-open 50 46 100 gloves=orange
