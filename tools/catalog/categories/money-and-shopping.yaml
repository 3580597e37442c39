name: Money and shopping
position: 90
tile: green
tasks:
  - key: make-a-shopping-list
    title: Make a shopping list
    spoken_text: Time to make a shopping list.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [grocery list, groceries, write, plan meals]
    person: nia
    picture:
      - grocery-list 34 48 88
      - emoji:pencil 74 26 42
      - shopping-cart 76 76 42
    steps:
      - text: Look in the fridge.
        picture:
          - fridge-open 68 44 62
          - bust 24 70 58 face=look
      - text: Look in the cupboard.
        picture:
          - pantry-cupboard 66 32 64
          - bust 25 69 60 face=look
      - text: Write down what you need.
        picture:
          - grocery-list 36 52 88
          - hand-pinch 80 60 38
          - emoji:pencil -4 4 42 held
      - text: Put the list in your shopping bag.
        picture:
          - grocery-list 24 30 54
          - tote-bag 66 66 64 color=orange
          - arrow-curved 62 18 30

  - key: shop-for-groceries
    title: Shop for groceries
    spoken_text: Time to shop for groceries.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [supermarket, grocery store, buy food, cart]
    person: marcus
    picture:
      - shopping-cart 70 70 58
      - cart-groceries 0 -6 46 held
      - figure-push 40 54 88
    steps:
      - text: Get a shopping cart.
        picture:
          - shopping-cart 58 54 80
          - hand-hold 18 30 32 flip
      - text: Look at your list.
        picture:
          - bust-show 34 64 72 face=look
          - grocery-list 15 -22 62 held
      - text: Find each item on the shelves.
        picture:
          - store-shelf 66 54 66
          - figure-reach 29 52 92
      - text: Put the items in your cart.
        picture:
          - shopping-cart 56 64 70
          - emoji:bread 0 0 28 held
          - milk-carton 22 22 40
          - arrow-curved 56 18 30
      - text: Pay at the checkout.
        picture:
          - bust 58 46 52 partner outfit=apron
          - checkout-counter-with-register 64 62 68
          - bag-of-groceries 20 72 50
          - dollar-bill 20 30 36 rotate=-10
      - text: Take your bags with you.
        picture:
          - figure-carry 40 50 98
          - bag-of-groceries 3 -4 44 held
          - arrow-right 82 76 26

  - key: pay-with-cash
    title: Pay with cash
    spoken_text: Time to pay with cash.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [money, dollars, change, checkout, buy]
    person: grace
    picture:
      - cash-register 68 34 60
      - hand-give 26 76 48 flip
      - dollar-bill -18 -4 58 held flip
    steps:
      - text: Look at the total.
        picture:
          - bust 24 70 58 face=look
          - cash-register 68 56 62
          - price-display 74 26 40
      - text: Take the money out of your wallet.
        picture:
          - cash-wallet 42 68 62
          - hand-give 78 26 40
          - dollar-bill -18 -4 54 held
          - arrow-up 86 62 24
      - text: Give the money to the cashier.
        picture:
          - bust 58 38 56 partner outfit=apron
          - checkout-counter-with-register 62 56 72
          - hand-give 21 76 40 flip
          - dollar-bill -12 -4 46 held flip
      - text: Take your change and receipt.
        picture:
          - sales-receipt 76 30 54
          - hand-palm-up 50 74 76
          - coin-pile -4 -16 46 held
      - text: Put the change in your wallet.
        picture:
          - cash-wallet 60 66 68
          - coin-pile 22 22 42
          - arrow-curved 62 22 30

  - key: pay-with-a-card
    title: Pay with a card
    spoken_text: Time to pay with a card.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [debit card, credit card, card reader, checkout]
    person: sam
    picture:
      - payment-terminal 30 50 88
      - hand-give 80 52 38
      - payment-card -10 -8 50 held rotate=-10
    steps:
      - text: Check the total on the screen.
        picture:
          - bust 25 68 62 face=look
          - payment-terminal 74 50 76
          - highlight-ring 74 32 36
      - text: Tap or insert your card.
        picture:
          - payment-terminal 42 36 70
          - payment-card 42 79 40 rotate=90
          - arrow-up 78 74 30
      - text: Cover the keypad and enter your PIN.
        picture:
          - pin-pad 48 50 84
          - hand-flat 20 56 50 rotate=10
          - hand-press 72 72 44
      - text: Wait for the check mark.
        picture:
          - payment-terminal-approved 38 50 92
          - timer 82 28 32
      - text: Put your card back in your wallet.
        picture:
          - cash-wallet 60 68 64
          - payment-card 26 22 48
          - arrow-curved 70 22 30

  - key: use-the-atm
    title: Use the ATM
    spoken_text: Time to use the ATM.
    age: [adult, older_adult]
    setting: home
    synonyms: [cash machine, bank, withdraw, money]
    person: omar
    picture:
      - cash-machine-with-bills 66 50 84
      - figure-reach 27 55 86
    steps:
      - text: Put your card in the slot.
        picture:
          - cash-machine 36 50 88
          - hand-give 84 46 30
          - payment-card -6 -4 32 held
          - arrow-left 82 20 24
      - text: Cover the keypad and enter your PIN.
        picture:
          - pin-pad 48 50 84
          - hand-flat 20 56 50 rotate=10
          - hand-press 72 72 44
      - text: Choose how much money you need.
        picture:
          - cash-machine 44 50 96
          - hand-press 60 60 46
      - text: Take your card back.
        picture:
          - cash-machine 32 50 78
          - hand-give 84 58 30
          - payment-card -6 -4 36 held
          - arrow-right 80 26 28
      - text: Take your money.
        picture:
          - cash-machine-with-bills 40 46 88
          - hand-give 68 78 44
      - text: Put your money and card in your wallet.
        picture:
          - cash-wallet 52 70 60
          - dollar-bill 24 22 42 rotate=-12
          - payment-card 79 22 36 rotate=12
          - arrow-down 53 28 24

  - key: put-away-groceries
    title: Put away groceries
    spoken_text: Time to put away groceries.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [unpack, food, fridge, pantry, shopping bags]
    person: walter
    picture:
      - fridge-open 66 44 66
      - bag-of-groceries 24 68 60
      - arrow-curved 26 22 28
    steps:
      - text: Put the bags on the counter.
        picture:
          - counter 50 66 66
          - bag-of-groceries 48 36 58
          - arrow-down 84 30 28
      - text: Put frozen food in the freezer.
        picture:
          - freezer-open 60 50 84
          - emoji:ice-cream 16 54 30
          - arrow-curved 22 24 26
      - text: Put cold food in the fridge.
        picture:
          - fridge-open 62 50 76
          - milk-carton 14 62 38
          - arrow-curved 28 30 28
      - text: Put cans and boxes in the cupboard.
        picture:
          - pantry-cupboard 60 33 68
          - cereal-box 20 76 44
          - can 46 82 32 color=red
          - arrow-up 74 80 28

  - key: save-coins
    title: Save coins
    spoken_text: Time to save coins.
    age: [child, teen]
    setting: home
    synonyms: [piggy bank, money, allowance, savings]
    person: zoe
    picture:
      - piggy-bank 50 60 82
      - dollar-coin 48 18 30
    steps:
      - text: Get your coins.
        picture:
          - hand-palm-up 52 70 90
          - coin-pile -2 -20 56 held
      - text: Drop each coin in the piggy bank.
        picture:
          - piggy-bank 44 66 68
          - hand-pinch 66 18 42
          - dollar-coin -8 6 26 held
          - arrow-down 14 26 24
      - text: Put the piggy bank in a safe place.
        picture:
          - dresser 46 70 58
          - piggy-bank 46 26 44
          - arrow-down 84 28 26

  - key: order-at-a-restaurant
    title: Order at a restaurant
    spoken_text: Time to order at a restaurant.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [menu, eat out, server, waiter, cafe]
    person: priya
    picture:
      - figure-hold 80 52 92 flip partner outfit=apron
      - figure-sit-at-table 38 60 76
      - restaurant-menu -4 -12 30 held
      - order-speech-bubble 44 18 34
    steps:
      - text: Look at the menu.
        picture:
          - bust 25 70 60 face=look
          - restaurant-menu 68 40 62
      - text: Choose what you want.
        picture:
          - restaurant-menu 50 40 94
          - hand-press 50 56 50
      - text: Tell the server your order.
        picture:
          - bust 24 69 62 face=talk
          - bust 77 69 62 partner outfit=apron
          - order-speech-bubble 52 22 44
      - text: Wait for your food.
        picture:
          - figure-sit-at-table 50 50 100
          - glass-of-water 6 -10 20 held
          - timer 76 19 34
      - text: Pay the bill after you eat.
        picture:
          - sales-receipt 26 44 76
          - hand-give 80 66 38
          - dollar-bill -14 -4 50 held

  - key: pick-up-a-prescription
    title: Pick up a prescription
    spoken_text: Time to pick up a prescription.
    age: [adult, older_adult]
    setting: home
    synonyms: [pharmacy, medicine, drugstore, refill]
    person: grace
    picture:
      - bust 52 36 66 partner outfit=doctor
      - pharmacy-counter 52 52 92
      - pharmacy-bag 22 48 48
    steps:
      - text: Go to the pharmacy.
        picture:
          - pharmacy-storefront 67 58 64
          - figure-walk 22 58 80
      - text: Show your ID.
        picture:
          - bust 76 42 52 partner outfit=doctor
          - pharmacy-counter 73 62 52
          - bust 24 70 58 face=talk
          - photo-id 36 20 42
      - text: Check that your name is on the label.
        picture:
          - pill-bottle 28 54 76
          - photo-id 74 62 46
          - check 74 24 28
      - text: Ask how to take the medicine.
        picture:
          - bust 24 69 62 face=talk
          - bust 77 69 62 partner outfit=doctor
          - question-bubble 52 22 44
          - pill-bottle 0 0 26 held
      - text: Pay for your medicine.
        picture:
          - pharmacy-bag 30 46 76
          - hand-give 82 76 34
          - payment-card -10 -4 42 held

  - key: use-a-vending-machine
    title: Use a vending machine
    spoken_text: Time to use a vending machine.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [snack machine, drink, soda, buy a snack]
    person: kai
    picture:
      - vending-machine 65 52 88
      - figure-reach 27 55 86
    steps:
      - text: Choose what you want.
        picture:
          - vending-machine 68 48 80
          - bust-point 26 72 54 face=look
      - text: Put in your money.
        picture:
          - vending-machine 36 50 90
          - hand-give 84 56 30
          - dollar-bill -6 -4 32 held
          - arrow-left 83 30 24
      - text: Press the buttons for your item.
        picture:
          - vending-machine 38 50 94
          - hand-press 79 47 40
      - text: Take your item from the tray.
        picture:
          - vending-machine 38 46 86
          - hand-give 72 80 42
          - bag-of-chips -14 -2 38 held
      - text: Take your change.
        picture:
          - vending-machine 30 42 74
          - hand-palm-up 68 80 58
          - coin-pile 2 -13 38 held
