name: Meals
position: 40
tile: yellow
synonyms: [cooking]
tasks:
  - key: make-cereal
    title: Make cereal
    spoken_text: Time to make a bowl of cereal.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [breakfast, milk, bowl]
    person: kai
    picture:
      - cereal-box 28 38 68
      - milk-carton 76 40 60
      - bowl-of-cereal 52 76 62
    steps:
      - text: Get a bowl and a spoon.
        picture:
          - bowl 40 52 76
          - spoon 88 52 60 rotate=90
      - text: Pour cereal into the bowl.
        picture:
          - bowl-of-cereal 34 80 56
          - cereal-pieces 33 52 46
          - hand-grip 72 44 40
          - cereal-box -8 -16 56 held rotate=-110
      - text: Pour milk on the cereal.
        picture:
          - bowl-of-cereal 34 80 56
          - pour-stream 34 56 38 flip color=white
          - hand-grip 72 44 40
          - milk-carton -8 -14 54 held rotate=-105
      - text: Put the milk back in the fridge.
        picture:
          - fridge-open 62 50 76
          - milk-carton 14 62 38
          - arrow-curved 28 30 28
      - text: Eat your cereal.
        picture:
          - bust-hand-at-mouth 50 44 88 face=open
          - spoon -8 0 38 held
          - bowl-of-cereal 42 83 48

  - key: eat-lunch
    title: Eat lunch
    spoken_text: Time to eat lunch.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [meal, food, sandwich, noon, midday]
    person: omar
    picture:
      - bust-at-table 50 50 100 face=grin
      - plate-side 0 2 44 held
      - sandwich-with-crust 0 -5 28 held
      - glass-of-water 37 -8 22 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Put your lunch on the table.
        picture:
          - table-top 50 54 92
          - plate-side 50 56 60
          - sandwich-with-crust 50 45 36
          - arrow-down 50 14 24
      - text: Sit down at the table.
        picture:
          - figure-sit-at-table 50 50 100
          - plate-side 4 -3 32 held
          - sandwich-with-crust 4 -12 22 held
      - text: Take small bites and chew well.
        picture:
          - bust-eat 50 50 100 face=open
          - sandwich-with-crust -5 -6 28 held
      - text: Wipe your mouth with a napkin.
        picture:
          - bust-cover-mouth 50 50 100
          - cloth -6 8 36 held color=white rotate=15
      - text: Put your plate in the sink.
        picture:
          - kitchen-sink 68 66 62
          - figure-hold 26 50 96
          - plate-side 12 -4 34 held

  - key: eat-breakfast
    title: Eat breakfast
    spoken_text: Time to eat breakfast.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [morning, meal, food, eggs]
    person: zoe
    picture:
      - rising-sun 84 17 30
      - bust-at-table 46 54 92 face=grin
      - plate-of-breakfast 0 -3 50 held
      - glass-of-water 35 -8 22 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Put your breakfast on the table.
        picture:
          - table-top 50 56 92
          - plate-of-breakfast 50 50 64
          - arrow-down 50 14 24
      - text: Sit down at the table.
        picture:
          - rising-sun 78 18 32
          - figure-sit-at-table 50 50 100
          - plate-of-breakfast 4 -9 38 held
      - text: Take small bites and chew well.
        picture:
          - bust-eat 50 50 100 face=open
          - toast-slice -4 -6 24 held rotate=-20
      - text: Put your plate in the sink.
        picture:
          - kitchen-sink 68 66 62
          - figure-hold 26 50 96
          - plate-side 12 -4 34 held

  - key: eat-dinner
    title: Eat dinner
    spoken_text: Time to eat dinner.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [supper, evening, meal, food]
    person: grace
    picture:
      - evening-window 82 18 34
      - bust-at-table 46 54 92
      - plate-of-dinner 0 -3 52 held
      - glass-of-water 36 -8 22 held
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Sit down at the table.
        picture:
          - evening-window 78 18 32
          - figure-sit-at-table 50 50 100
          - plate-of-dinner 4 -9 38 held
      - text: Cut your food into small pieces.
        picture:
          - plate-of-dinner 50 62 96
          - fork 22 36 54 rotate=-120
          - butter-knife 68 34 62 rotate=-50
      - text: Eat slowly and chew well.
        picture:
          - bust-hand-at-mouth 50 44 88 face=open
          - fork -8 0 38 held
          - plate-of-dinner 46 82 58
      - text: Put your plate in the sink.
        picture:
          - kitchen-sink 68 66 62
          - figure-hold 26 50 96
          - plate-side 12 -4 34 held

  - key: make-toast
    title: Make toast
    spoken_text: Time to make toast.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [toaster, bread, breakfast, butter]
    person: ben
    picture:
      - toaster 50 52 94
      - toast-slice 0 -9 56 held
    steps:
      - text: Put the bread in the toaster.
        picture:
          - toaster 46 60 80
          - bread-slice 0 -15 48 held
          - arrow-down 84 28 32
      - text: Push the lever down.
        picture:
          - toaster 38 58 74
          - bread-slice 0 8 44 held
          - hand-point 67 41 44 rotate=180
          - arrow-down 88 72 28
      - text: Wait. Do not touch the hot toaster.
        picture:
          - toaster 34 64 66
          - heat 32 34 34
          - hand-open 75 27 32
          - prohibited 75 27 48
      - text: Take out the toast when it is cool.
        picture:
          - toaster 42 66 68
          - hand-pinch 76 22 42
          - toast-slice -18 4 46 held
          - arrow-up 88 60 26
      - text: Spread butter on the toast.
        picture:
          - toast-buttered 40 48 80
          - hand-grip 78 70 38 rotate=25
          - butter-knife -17 1 66 held

  - key: make-a-sandwich
    title: Make a sandwich
    spoken_text: Time to make a sandwich.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [lunch, bread, ham, cheese]
    person: priya
    picture:
      - cutting-board 52 68 92
      - mustard-bottle 84 36 56
      - sandwich-with-crust 42 52 70
      - butter-knife 46 86 54
    steps:
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Put two slices of bread on a plate.
        picture:
          - plate 50 50 100
          - bread-slice 31 50 42 rotate=-8
          - bread-slice 69 50 42 rotate=8
      - text: Put mustard on one slice.
        picture:
          - bread-with-mustard 36 69 64
          - hand-hold 68 25 32 rotate=40
          - mustard-bottle -6 8 46 held rotate=180
      - text: Add ham and cheese.
        picture:
          - bread-with-ham-and-cheese 50 62 74
          - arrow-down 50 15 26
      - text: Put the other slice on top.
        picture:
          - bread-with-ham-and-cheese 34 68 60
          - hand-pinch 81 28 34
          - bread-slice -14 4 52 held rotate=10
          - arrow-curved 17 24 28 flip

  - key: make-a-salad
    title: Make a salad
    spoken_text: Time to make a salad.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [lettuce, vegetables, greens, dressing]
    person: mei
    picture:
      - dressing-bottle 82 38 68
      - bowl-of-salad 42 62 84 color=brown
    steps:
      - text: Rinse the vegetables.
        picture:
          - emoji:leafy-green 38 70 54
          - emoji:tomato 70 78 38
          - faucet-running 50 36 68
      - text: Tear the lettuce into a bowl.
        picture:
          - bowl-of-lettuce 50 76 58 color=brown
          - hands-hold 50 24 66
          - emoji:leafy-green 0 5 44 held
      - text: Slice the cucumber. Keep fingers away from the blade.
        picture:
          - cutting-board 50 62 98
          - cucumber-sliced 46 66 72
          - hand-grip 19 78 30
          - paring-knife 64 36 68 rotate=-50
      - text: Add the vegetables to the bowl.
        picture:
          - bowl-of-salad 50 72 70 color=brown
          - cucumber-sliced 25 20 46
          - emoji:tomato 82 22 28
          - arrow-down 56 26 28
      - text: Pour on a little dressing.
        picture:
          - bowl-of-salad 36 76 62 color=brown
          - pour-stream 36 50 28 flip color=orange
          - hand-grip 74 42 38
          - dressing-bottle -8 -10 54 held rotate=-105

  - key: scramble-eggs
    title: Scramble eggs
    spoken_text: Time to scramble eggs.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [breakfast, cook, frying pan, stove]
    person: marcus
    picture:
      - cooktop-on 50 52 96
      - pan-of-eggs 10 -12 80 held
      - egg-cracked 42 19 36
    steps:
      - text: Crack the eggs into a bowl.
        picture:
          - bowl-of-eggs 50 74 66
          - egg-cracked 50 30 56
      - text: Beat the eggs.
        picture:
          - bowl-of-eggs 46 70 76
          - hand-hold 60 20 38
          - whisk -2 16 60 held rotate=10
          - arrow-circular 20 30 28
      - text: Turn the stove to medium heat.
        picture:
          - cooktop-on 50 48 96
          - frying-pan 9 -10 68 held
          - hand-pinch 81 80 36
          - burner-flame 18 15 26
      - text: Pour the eggs into the pan.
        picture:
          - frying-pan 54 76 88
          - pour-stream 44 56 40 flip color=yellow
          - bowl-of-eggs 68 30 52 rotate=-40
      - text: Stir until firm. Do not touch the hot pan.
        picture:
          - cooktop-on 50 54 92
          - pan-of-eggs 10 -11 76 held
          - spatula 28 22 46 rotate=-140
          - arrow-circular 62 16 24
      - text: Turn off the stove.
        picture:
          - cooktop-off 50 48 96
          - hand-pinch 81 80 36
          - burner-flame-off 47 24 44

  - key: cook-pasta
    title: Cook pasta
    spoken_text: Time to cook pasta.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [spaghetti, noodles, boil, dinner]
    person: anna
    picture:
      - cooktop-on 40 62 76
      - pot-of-spaghetti 0 -18 60 held
      - emoji:spaghetti 77 74 44
    steps:
      - text: Fill the pot halfway with water.
        picture:
          - pot 53 76 62
          - faucet-running 52 42 82
      - text: Boil the water on the stove.
        picture:
          - cooktop-on 50 50 96
          - pot-of-water 0 -17 58 held
          - hand-pinch 81 80 36
      - text: Add the pasta slowly. The water is hot.
        picture:
          - pot-of-water 44 74 72
          - hand-hold 60 26 40
          - spaghetti-dry -6 4 54 held rotate=12
          - arrow-down 20 30 28
      - text: Set a timer and wait.
        picture:
          - cooktop-on 38 62 72
          - pot-of-spaghetti 0 -16 54 held
          - timer 78 26 42
      - text: Turn off the stove.
        picture:
          - cooktop-off 50 48 96
          - hand-pinch 81 80 36
          - burner-flame-off 47 24 44
      - text: Put on oven mitts.
        picture:
          - oven-mitt 24 52 58 flip color=red rotate=-6
          - oven-mitt 76 52 58 color=red rotate=6
      - text: Drain the pasta. Keep away from the steam.
        picture:
          - colander-of-spaghetti 36 68 62
          - pour-stream 42 44 22 flip
          - pot 62 28 48 rotate=-65
          - oven-mitt 82 40 30 color=red rotate=-50

  - key: heat-soup
    title: Heat soup
    spoken_text: Time to heat soup.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [can, stove, lunch, warm up]
    person: walter
    picture:
      - soup-can-open 78 36 54
      - bowl-of-soup 40 70 76
      - steam 34 28 38
    steps:
      - text: Open the can. The lid is sharp.
        picture:
          - soup-can-open 38 56 84
          - hand-pinch 70 18 42
      - text: Pour the soup into a pot.
        picture:
          - pot-of-soup 40 76 68
          - pour-stream 42 50 32 flip color=red
          - hand-grip 76 46 36
          - soup-can-open -12 -14 52 held rotate=-105
      - text: Turn the stove to medium heat.
        picture:
          - cooktop-on 50 48 96
          - pot-of-soup 0 -16 54 held
          - hand-pinch 81 80 36
          - burner-flame 86 18 26
      - text: Stir the soup. Do not touch the hot pot.
        picture:
          - cooktop-on 50 66 68
          - pot-of-soup 0 -17 58 held
          - wooden-spoon 56 22 38 rotate=20
          - arrow-circular 28 18 26
      - text: Turn off the stove.
        picture:
          - cooktop-off 50 48 96
          - hand-pinch 81 80 36
          - burner-flame-off 47 24 44
      - text: Ladle the soup into a bowl.
        picture:
          - bowl-of-soup 40 76 62
          - hand-pinch 82 13 32
          - ladle-of-soup -16 16 58 held
      - text: Let the soup cool before you eat.
        picture:
          - bowl-of-soup 42 68 72
          - steam 40 26 36
          - timer 80 24 36

  - key: microwave-a-meal
    title: Microwave a meal
    spoken_text: Time to microwave a meal.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [heat up, reheat, frozen dinner, warm food]
    person: kai
    picture:
      - microwave-with-meal 50 56 98
      - heat 40 14 24
    steps:
      - text: Put your food on a microwave-safe plate.
        picture:
          - plate-of-dinner 50 62 96
          - arrow-down 50 20 30
      - text: Put the plate in the microwave.
        picture:
          - microwave-open 54 34 86
          - plate-of-dinner 34 80 56
          - arrow-up 76 78 28
      - text: Close the door.
        picture:
          - microwave-with-meal 50 42 90
          - hand-flat 46 70 40
          - arrow-right 78 84 26
      - text: Set the time.
        picture:
          - microwave-with-meal 42 58 80
          - timer 82 20 32
          - hand-press 80 76 38
      - text: Press start.
        picture:
          - microwave-with-meal 42 40 80
          - start-button 69 55 20
          - hand-press 78 77 42 rotate=20
      - text: Take out the plate with oven mitts.
        picture:
          - microwave-open 50 26 68
          - plate-of-dinner 50 66 62
          - oven-mitt 19 78 34 flip rotate=35 color=red
          - oven-mitt 81 78 34 rotate=-35 color=red
      - text: Let the food cool before you eat.
        picture:
          - plate-of-dinner 44 72 82
          - steam 34 32 38
          - timer 78 26 40

  - key: bake-a-pizza
    title: Bake a pizza
    spoken_text: Time to bake a pizza.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [oven, frozen pizza, dinner, cook]
    person: sam
    picture:
      - oven-open 38 40 76
      - pizza-on-pan 68 68 60
    steps:
      - text: Turn on the oven.
        picture:
          - stove 42 54 84
          - heat 42 73 22
          - highlight-ring 64 42 22
          - hand-pinch 80 40 36
      - text: Put the unwrapped pizza on a pan.
        picture:
          - pizza-on-pan 50 62 74
          - arrow-down 50 14 24
      - text: Put on oven mitts.
        picture:
          - oven-mitt 24 52 58 flip color=red rotate=-6
          - oven-mitt 76 52 58 color=red rotate=6
      - text: Slide the pan into the oven.
        picture:
          - oven-open 46 44 88
          - pizza-on-pan-side 46 62 52
          - oven-mitt 72 78 34 rotate=-45 color=red
          - arrow-up 90 46 26
      - text: Set a timer and wait.
        picture:
          - stove 38 60 76
          - pizza-on-pan-side 38 77 38
          - timer 78 24 42
      - text: Turn off the oven.
        picture:
          - stove 38 62 72
          - hand-pinch 72 52 36
          - burner-flame-off 78 20 36
      - text: Take out the pizza with oven mitts.
        picture:
          - oven-open 50 30 60
          - pizza-on-pan-side 50 72 72
          - oven-mitt 18 80 32 flip rotate=35 color=red
          - oven-mitt 82 80 32 rotate=-35 color=red
      - text: Let the pizza cool before you eat.
        picture:
          - pizza-on-pan 42 66 62
          - steam 38 19 32
          - timer 80 24 36

  - key: make-tea
    title: Make tea
    spoken_text: Time to make tea.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [kettle, hot drink, tea bag, cup]
    person: grace
    picture:
      - kettle-on-base 68 36 62 color=teal
      - mug-of-tea 36 72 60 color=red
      - steam 26 36 28
    steps:
      - text: Fill the kettle with water.
        picture:
          - kettle 52 74 68 color=teal
          - faucet-running 50 31 58
      - text: Turn on the kettle.
        picture:
          - kettle-on-base 42 42 80 color=teal
          - hand-press 78 78 38 rotate=-20
      - text: Put a tea bag in the mug.
        picture:
          - mug 44 76 52 color=red
          - hand-pinch 66 14 38
          - tea-bag -9 15 46 held
          - arrow-down 16 38 26
      - text: Pour slowly. The water is very hot.
        picture:
          - mug-of-tea 34 78 48 color=red
          - pour-stream 33 54 26 flip
          - kettle 62 34 58 color=teal rotate=-42
          - steam 13 48 22
      - text: Take out the tea bag.
        picture:
          - mug-of-tea-brewed 44 76 52 color=red
          - hand-pinch 66 14 38
          - tea-bag -9 15 46 held
          - arrow-up 16 38 26
      - text: Let the tea cool before you drink.
        picture:
          - mug-of-tea-brewed 38 70 62 color=red
          - steam 32 28 34
          - timer 78 28 40

  - key: make-coffee
    title: Make coffee
    spoken_text: Time to make coffee.
    age: [adult, older_adult]
    setting: home
    synonyms: [coffee maker, brew, hot drink, morning]
    person: omar
    picture:
      - coffee-maker 42 46 86
      - mug-of-coffee 80 78 40 color=red
      - steam 85 52 20
    steps:
      - text: Pour water into the coffee maker.
        picture:
          - coffee-maker-empty 62 66 66
          - pour-stream 41 30 22
          - glass-of-water 22 20 36 rotate=80
      - text: Put in a paper filter.
        picture:
          - coffee-maker-empty 46 68 62
          - hand-pinch 80 16 34
          - coffee-filter -18 0 48 held
          - arrow-down 14 34 24
      - text: Scoop coffee into the filter.
        picture:
          - coffee-bag 23 62 58
          - coffee-filter 70 76 54
          - coffee-scoop 70 24 56
          - arrow-down 62 48 20
      - text: Press the start button.
        picture:
          - coffee-maker-empty 40 40 78
          - start-button 61 70 18
          - hand-press 78 81 36 rotate=-10
      - text: Pour slowly. The coffee is hot.
        picture:
          - mug-of-coffee 34 78 48 color=red
          - pour-stream 33 52 30 flip color=brown
          - coffee-carafe 62 32 58 rotate=-50
          - steam 13 48 22
      - text: Turn off the coffee maker.
        picture:
          - coffee-maker 40 40 78
          - appliance-power-button 60 68 26
          - hand-press 80 82 34 rotate=-10

  - key: make-a-smoothie
    title: Make a smoothie
    spoken_text: Time to make a smoothie.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [blender, fruit, shake, drink]
    person: emma
    picture:
      - blender-running 42 50 88
      - glass-of-smoothie 83 68 56
    steps:
      - text: Put fruit in the blender. Do not touch the blades.
        picture:
          - blender-with-fruit 50 62 74
          - emoji:blueberries 19 22 30
          - emoji:strawberry 82 20 28
          - arrow-down 49 16 26
      - text: Pour in some milk.
        picture:
          - blender-with-fruit 32 68 62
          - pour-stream 34 42 24 flip color=white
          - hand-grip 72 38 36
          - milk-carton -8 -13 50 held rotate=-105
      - text: Put the lid on tight.
        picture:
          - blender-with-fruit 44 60 78
          - blender-lid 43 16 78
          - arrow-down 82 24 30
      - text: Press the button to blend.
        picture:
          - blender-running 42 46 88
          - hand-press 60 81 36 rotate=-20
      - text: Turn off the blender.
        picture:
          - blender-stopped 42 46 88
          - appliance-power-button 41 75 20
          - hand-press 64 81 36 rotate=-20
      - text: Pour the smoothie into a glass.
        picture:
          - glass-of-smoothie 30 72 54
          - pour-stream 35 50 26 flip color=pink
          - blender-jar 64 28 62 rotate=-85

  - key: cut-up-fruit
    title: Cut up fruit
    spoken_text: Time to cut up fruit.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [apple, slice, knife, snack]
    person: nia
    picture:
      - cutting-board 50 62 98
      - apple-and-slices 44 56 70
      - paring-knife 66 28 64 rotate=-25
    steps:
      - text: Rinse the fruit.
        picture:
          - emoji:red-apple 51 72 52
          - faucet-running 50 34 66
          - drops 82 62 22
      - text: Put it on a cutting board.
        picture:
          - cutting-board 52 68 92
          - emoji:red-apple 46 60 48
          - arrow-down 46 18 26
      - text: Cut slowly. Keep fingers away from the blade.
        picture:
          - cutting-board 52 68 92
          - emoji:red-apple 44 62 52
          - hand-hold 18 68 32 flip
          - paring-knife 64 38 66 rotate=-25
      - text: Throw away the core.
        picture:
          - trash-can 44 70 58
          - hand-pinch 64 14 38
          - apple-core -4 13 38 held
          - arrow-down 84 54 26
      - text: Put the pieces in a bowl.
        picture:
          - bowl-of-apple-slices 50 64 86
          - arrow-down 50 15 26

  - key: pack-a-lunch
    title: Pack a lunch
    spoken_text: Time to pack a lunch.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [lunch box, school lunch, work lunch, sandwich]
    person: leo
    picture:
      - lunch-box-packed 50 50 98
    steps:
      - text: Put in a sandwich.
        picture:
          - lunch-box-open 60 64 68
          - sandwich-with-crust 26 28 48
          - arrow-curved 66 20 30
      - text: Put in some fruit.
        picture:
          - lunch-box-open 60 64 68
          - sandwich-with-crust -12 -2 32 held
          - emoji:red-apple 24 25 44
          - arrow-curved 64 20 30
      - text: Put in a drink.
        picture:
          - lunch-box-open 62 64 68
          - sandwich-with-crust -12 -2 32 held
          - emoji:beverage-box 22 30 54
          - arrow-curved 60 20 30
      - text: Add an ice pack.
        picture:
          - lunch-box-packed 62 64 68
          - freezer-pack 20 28 50
          - arrow-curved 56 18 30
      - text: Close the lunch box.
        picture:
          - lunch-box 50 62 76
          - arrow-down 50 15 26

  - key: set-the-table
    title: Set the table
    spoken_text: Time to set the table.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [plates, silverware, place setting, dinner]
    person: mei
    picture:
      - placemat-with-silverware 50 54 100
      - glass-of-water 84 22 32
    steps:
      - text: Put down a placemat for each person.
        picture:
          - table-top 50 56 90
          - table-placemats 50 54 90
          - arrow-down 50 16 26
      - text: Put a plate on each placemat.
        picture:
          - placemat-with-plate 50 60 92
          - arrow-down 50 17 30
      - text: Put a napkin next to each plate.
        picture:
          - placemat-with-plate 56 62 84
          - napkin-folded 22 62 38
          - arrow-down 22 26 30
      - text: Add a fork, a knife and a spoon.
        picture:
          - placemat-with-silverware 50 60 96
          - arrow-down 17 24 28
          - arrow-down 84 24 28
      - text: Put a glass above each plate.
        picture:
          - placemat-with-silverware 44 66 80
          - hand-hold 82 28 32
          - glass-empty -12 0 44 held

  - key: clear-the-table
    title: Clear the table
    spoken_text: Time to clear the table.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [dirty dishes, plates, after dinner, clean up]
    person: kai
    picture:
      - table-top 70 72 56
      - plate-side 76 68 26
      - figure-carry 32 50 96
      - dirty-dish-stack 10 -6 44 held
    steps:
      - text: Scrape leftover food into the trash.
        picture:
          - trash-can 38 70 58
          - plate-with-scraps 66 28 52
          - fork 42 20 40 rotate=-160
          - crumbs 42 52 24 rotate=-60
      - text: Stack the plates.
        picture:
          - table-top 50 56 90
          - dirty-dish-stack 50 44 58
          - arrow-down 84 20 26
      - text: Carry the dishes to the sink.
        picture:
          - kitchen-sink 73 72 52
          - figure-carry 31 52 92
          - dirty-dish-stack 3 -5 36 held
      - text: Wipe the table.
        picture:
          - table-top 50 50 98
          - hand-flat 52 56 42
          - cloth 0 -2 38 held
          - arrow-both 50 14 40

  - key: put-away-leftovers
    title: Put away leftovers
    spoken_text: Time to put away leftovers.
    age: [teen, adult, older_adult]
    setting: home
    synonyms: [container, fridge, save food, store food]
    person: ben
    picture:
      - fridge-open 64 42 72
      - leftovers-closed 30 78 56
      - arrow-curved 20 44 28
    steps:
      - text: Get a clean container.
        picture:
          - hand-give 76 54 44
          - leftovers-empty -24 -6 72 held
      - text: Put the food in the container.
        picture:
          - leftovers-open 54 72 78
          - plate-of-dinner 34 28 60 rotate=18
          - arrow-curved 76 36 30
      - text: Press the lid on.
        picture:
          - leftovers-closed 50 68 86
          - hand-give 58 43 54
          - arrow-down 18 28 28
      - text: Put the container in the fridge.
        picture:
          - fridge-empty 60 50 80
          - leftovers-closed 49 49 34
          - arrow-right 15 50 26
