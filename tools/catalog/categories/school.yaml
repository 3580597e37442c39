name: School
position: 230
tile: green
tasks:
  - key: pack-backpack
    title: Pack backpack
    spoken_text: Time to pack your backpack.
    age: [child, teen]
    setting: school
    synonyms: [school bag, book bag, books, homework]
    person: zoe
    picture:
      - backpack-open 46 61 80 color=red
      - emoji:books -2 -12 50 held
      - emoji:pencil 20 -10 30 held rotate=-30
      - arrow-down 88 22 30
    steps:
      - text: Open your backpack.
        picture:
          - backpack-open 42 58 82 color=red
          - hand-pinch 80 36 38
      - text: Put in your books.
        picture:
          - emoji:books 24 26 46
          - backpack-open 62 68 62 color=red
          - arrow-curved 60 24 32
      - text: Put in your homework folder.
        picture:
          - folder 24 26 44
          - backpack-open 62 68 62 color=red
          - arrow-curved 62 24 32
      - text: Put in your lunch box.
        picture:
          - lunch-box 24 26 44 color=purple
          - backpack-open 62 68 62 color=red
          - arrow-curved 62 24 32
      - text: Zip your backpack closed.
        picture:
          - emoji:backpack 40 56 84
          - hand-pinch 76 36 42
          - arrow-curved 50 12 24

  - key: ride-the-school-bus
    title: Ride the school bus
    spoken_text: Time to ride the school bus.
    age: [child, teen]
    setting: school
    synonyms: [yellow bus, bus stop, go to school, transportation]
    person: leo
    picture:
      - sidewalk 50 52 100
      - school-bus 50 30 90
      - figure-stand-with-backpack 66 68 52
    steps:
      - text: Wait on the sidewalk, away from the curb.
        picture:
          - sidewalk 50 52 100
          - bus-stop 74 46 88
          - figure-stand-with-backpack 42 50 82
          - timer 14 16 24
      - text: Stay back until the bus stops.
        picture:
          - school-curb 50 50 100
          - school-bus 62 34 70
          - figure-stand-with-backpack 20 65 62
          - school-stop-sign 48 82 28
      - text: Hold the rail and get on.
        picture:
          - school-bus-doorway 58 44 84
          - figure-reach 34 60 76
          - arrow-up 64 84 28 rotate=20
      - text: Stay in your seat while the bus moves.
        picture:
          - bus-seat 50 50 100
          - figure-seated 50 50 100
      - text: Get off when the driver says to.
        picture:
          - school-bus-doorway 34 44 70
          - emoji:school 82 24 34
          - figure-walk-with-backpack 56 66 64
          - arrow-right 86 72 24

  - key: hang-up-coat-and-bag
    title: Hang up your coat and bag
    spoken_text: Time to hang up your coat and bag.
    age: [child, teen]
    setting: school
    synonyms: [cubby, hook, jacket, backpack, arrival]
    person: zoe
    picture:
      - coat-hooks 50 26 96
      - coat 29 58 56 color=pink
      - emoji:backpack 77 55 50
    steps:
      - text: Find your hook.
        picture:
          - coat-hooks 70 30 56
          - figure-walk-with-backpack 30 54 90 outfit=coat
          - arrow-right 72 66 26
      - text: Hang your backpack on the hook.
        picture:
          - coat-hooks 50 20 92
          - emoji:backpack 50 56 66
          - arrow-up 88 62 32
      - text: Take off your coat.
        picture:
          - figure-hold 34 50 98
          - coat 20 8 48 held color=pink
          - arrow-curved 66 20 28
      - text: Hang your coat on the hook.
        picture:
          - coat-hooks 50 20 92
          - coat 48 60 70 color=pink
          - arrow-up 90 62 30

  - key: open-locker
    title: Open your locker
    spoken_text: Time to open your locker.
    age: [teen]
    setting: school
    synonyms: [combination, lock, dial, hallway]
    person: kai
    picture:
      - school-locker-open 64 50 86
      - figure-reach 25 57 76
    steps:
      - text: Go to your locker.
        picture:
          - school-locker-row 64 48 70
          - figure-walk-with-backpack 26 58 80
      - text: Turn the dial right to your first number.
        picture:
          - locker-dial 38 62 72
          - hand-pinch 66 66 52
          - arrow-circular 81 19 34
          - numeral-one 38 15 26
      - text: Turn the dial left, past your second number once.
        picture:
          - locker-dial 62 62 72
          - hand-pinch 34 66 52 flip
          - arrow-circular 19 19 34 flip
          - numeral-two 62 15 26
      - text: Stop on your second number.
        picture:
          - locker-dial 38 62 72
          - hand-pinch 66 66 52
          - school-stop-sign 81 19 34
          - numeral-two 38 15 26
      - text: Turn the dial right to your third number.
        picture:
          - locker-dial 38 62 72
          - hand-pinch 66 66 52
          - arrow-circular 81 19 34
          - numeral-three 38 15 26
      - text: Lift the handle and pull.
        picture:
          - school-locker-open 40 50 88
          - hand-hold 79 52 38
          - arrow-right 86 24 22

  - key: greet-teacher
    title: Greet your teacher
    spoken_text: Time to say hello to your teacher.
    age: [child, teen]
    setting: school
    synonyms: [hello, good morning, wave, arrival]
    person: leo
    picture:
      - chalkboard 68 26 56
      - bust-wave 76 70 60 partner flip
      - bust-wave 21 75 50 face=grin
    steps:
      - text: Walk up to your teacher.
        picture:
          - chalkboard 68 28 56
          - figure-stand 80 54 90 partner flip
          - figure-walk-with-backpack 24 62 72
          - arrow-right 54 76 22
      - text: Wave your hand.
        picture:
          - bust-wave 48 52 96
      - text: Say hello in your own way.
        picture:
          - bust 24 72 56 face=talk
          - bust 77 68 64 partner
          - speech-bubble 46 22 42
          - hand-open 0 0 24 held rotate=15
      - text: Go to your seat.
        picture:
          - student-desk 72 72 52
          - figure-walk 26 54 90
          - arrow-right 66 36 28

  - key: check-the-class-schedule
    title: Check the class schedule
    spoken_text: Time to check the class schedule.
    age: [child, teen]
    setting: school
    synonyms: [timetable, agenda, what is next, subjects]
    person: emma
    picture:
      - class-schedule 68 44 80
      - bust-point 26 68 64 face=look
    steps:
      - text: Go to the schedule.
        picture:
          - class-schedule 74 36 62
          - figure-walk 26 54 90
          - arrow-right 66 82 24
      - text: Look at the clock.
        picture:
          - bust 28 64 72 face=look
          - wall-clock 76 26 46
          - gaze-line 58 52 20 rotate=-30
      - text: Point to what comes next.
        picture:
          - class-schedule 42 50 96
          - hand-press 77 72 46
      - text: Get what you need for that class.
        picture:
          - bust-hold 50 50 100
          - emoji:books 0 -2 44 held

  - key: turn-in-homework
    title: Turn in homework
    spoken_text: Time to turn in your homework.
    age: [child, teen]
    setting: school
    synonyms: [hand in, assignment, worksheet, tray]
    person: kai
    picture:
      - table 72 82 52
      - homework-tray 72 60 44
      - figure-reach 32 52 94
      - math-worksheet-done 14 -10 38 held rotate=12
    steps:
      - text: Take your folder out of your backpack.
        picture:
          - backpack-open 42 64 70 color=red
          - folder 0 -16 48 held
          - arrow-up 84 32 36
      - text: Take out your homework.
        picture:
          - math-worksheet-done 42 34 62
          - folder 42 72 62
          - arrow-up 86 38 36
      - text: Check that your name is on it.
        picture:
          - bust 22 72 56 face=look
          - worksheet-with-name 66 40 66
          - check 84 84 24
      - text: Put it in the homework tray.
        picture:
          - homework-tray 46 68 80
          - math-worksheet-done 44 28 52
          - arrow-down 84 26 34

  - key: do-homework
    title: Do homework
    spoken_text: Time to do your homework.
    age: [child, teen]
    setting: school
    synonyms: [study, assignment, worksheet, math, after school]
    person: zoe
    picture:
      - bust-at-table 46 54 90 face=down
      - math-worksheet 0 -1 32 held
      - pencil-sharp 17 -8 30 held rotate=-55
      - emoji:house 82 18 32
    steps:
      - text: Sit at a quiet table.
        picture:
          - figure-sit-at-table 50 50 100
      - text: Take out your homework and a pencil.
        picture:
          - backpack-open 36 66 66 color=red
          - math-worksheet 0 -18 48 held
          - pencil-sharp 78 66 46 rotate=-70
          - arrow-up 76 22 30
      - text: Read the directions.
        picture:
          - math-worksheet 70 42 66
          - bust 24 70 60 face=look
          - gaze-line 38 30 22 rotate=-35
      - text: Answer one question at a time.
        picture:
          - math-worksheet 36 52 86
          - hand-with-pencil 75 33 56
      - text: Put your work in your folder.
        picture:
          - math-worksheet-done 24 30 52
          - folder 64 70 62
          - arrow-curved 66 24 32

  - key: raise-hand
    title: Raise your hand
    spoken_text: Raise your hand when you want to talk.
    age: [child, teen]
    setting: school
    synonyms: [ask a question, answer, get help, take a turn]
    person: zoe
    picture:
      - figure-raise-hand-at-desk 50 51 98
    steps:
      - text: Put your hand up high.
        picture:
          - bust-raise-hand 42 53 94
          - arrow-up 90 40 30
      - text: Wait quietly.
        picture:
          - figure-raise-hand-at-desk 46 52 92
          - timer 80 22 36
      - text: Listen for the teacher to call on you.
        picture:
          - bust-raise-hand 24 72 56
          - bust-point 76 68 64 partner flip face=talk
          - sound-waves 56 30 22 flip
      - text: Say what you want to say.
        picture:
          - bust 32 62 76 face=talk
          - speech-lines 75 26 46

  - key: join-circle-time
    title: Join circle time
    spoken_text: It is circle time.
    age: [child]
    setting: school
    synonyms: [morning meeting, carpet time, rug, story time]
    person: leo
    picture:
      - circle-time-rug 50 42 100
      - classmate-girl-cross-legged 21 44 68
      - classmate-boy-cross-legged 79 44 68 flip
      - figure-cross-legged 50 57 78
    steps:
      - text: Walk to the rug.
        picture:
          - circle-time-rug 62 62 72
          - figure-walk 24 48 86
          - arrow-curved 64 46 32
      - text: Sit down on your spot.
        picture:
          - circle-time-rug 50 50 100
          - figure-cross-legged 48 46 100
          - arrow-down 84 34 32
      - text: Look and listen to your teacher.
        picture:
          - circle-time-rug 50 50 100
          - figure-sit 72 46 84 partner flip face=talk
          - picture-book-open 8 -8 32 held
          - figure-cross-legged 26 64 70
      - text: Raise your hand to share.
        picture:
          - bust-raise-hand 48 52 96 face=talk

  - key: line-up
    title: Line up
    spoken_text: Time to line up.
    age: [child, teen]
    setting: school
    synonyms: [get in line, queue, single file, wait in line]
    person: zoe
    picture:
      - classmates-in-line 50 50 100
      - figure-stand 17 56 84
    steps:
      - text: Stand up.
        picture:
          - chair 26 70 54
          - figure-stand 56 50 98
          - arrow-up 86 44 36
      - text: Push in your chair.
        picture:
          - student-desk 76 72 46
          - chair 56 70 54
          - figure-push 36 56 84
          - arrow-right 74 28 28
      - text: Walk to the end of the line.
        picture:
          - classmates-in-line 60 58 80
          - figure-walk 20 62 70
          - arrow-curved 30 14 26
      - text: Leave space in front of you.
        picture:
          - figure-stand 18 52 92
          - classmate-girl-stand 80 52 92
          - arrow-both 49 52 34
      - text: Wait quietly.
        picture:
          - classmates-in-line 50 58 84
          - figure-stand 22 63 70
          - timer 16 15 26

  - key: walk-to-the-next-class
    title: Walk to the next class
    spoken_text: Time to walk to your next class.
    age: [child, teen]
    setting: school
    synonyms: [hallway, change classes, passing period, transition]
    person: emma
    picture:
      - school-locker-row 29 42 56
      - classroom-door 78 44 68
      - figure-walk-with-backpack 40 60 78
      - arrow-right 76 88 24
    steps:
      - text: Pack up your things.
        picture:
          - emoji:books 24 26 46
          - backpack-open 62 68 62 color=orange
          - arrow-curved 60 24 32
      - text: Check which class is next.
        picture:
          - class-schedule 42 50 96
          - hand-press 77 72 46
      - text: Walk calmly down the hall.
        picture:
          - school-locker-row 56 42 80
          - figure-walk-with-backpack 36 58 82
          - arrow-right 78 90 26
      - text: Go into your classroom.
        picture:
          - classroom-door 70 50 94
          - figure-walk-with-backpack 26 57 82
          - arrow-right 52 66 20

  - key: ask-to-use-the-restroom
    title: Ask to use the restroom
    spoken_text: Ask when you need to use the restroom.
    age: [child, teen]
    setting: school
    synonyms: [bathroom, toilet, hall pass, potty]
    person: leo
    picture:
      - bust-raise-hand 36 64 72 flip face=talk
      - speech-bubble 74 27 50
      - school-restroom-sign 0 0 30 held
    steps:
      - text: Raise your hand.
        picture:
          - figure-raise-hand-at-desk 50 51 98
      - text: Ask to go to the restroom.
        picture:
          - bust 28 67 66 face=talk
          - question-bubble 57 26 50
          - school-restroom-sign 0 0 30 held
      - text: Take the hall pass.
        picture:
          - hand-give 72 64 54
          - hall-pass -22 -16 84 held
      - text: Walk to the restroom.
        picture:
          - school-restroom-door 70 50 94
          - figure-walk 22 57 82
          - arrow-right 52 72 20
      - text: Wash your hands when you are done.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Walk back to class.
        picture:
          - classroom-door 30 50 94
          - figure-walk 78 57 82 flip
          - arrow-left 52 72 20

  - key: ask-for-a-break
    title: Ask for a break
    spoken_text: You can ask for a break when you need one.
    age: [child, teen]
    setting: school
    synonyms: [break card, calm corner, overwhelmed, rest, sensory]
    person: kai
    picture:
      - bust-raise-hand 32 67 66 flip face=talk
      - speech-bubble 69 31 60
      - figure-on-beanbag 0 -4 44 held face=calm
    steps:
      - text: Get your break card.
        picture:
          - hand-give 78 70 42
          - break-card -26 -22 76 held face=calm
      - text: Show the card to your teacher.
        picture:
          - figure-stand 84 50 98 partner flip
          - figure-reach 27 56 86
          - break-card 10 -6 36 held
      - text: Go to the quiet spot.
        picture:
          - beanbag-chair 72 72 54 flip
          - figure-walk 24 54 90
          - arrow-right 64 38 26
      - text: Rest and breathe slowly.
        picture:
          - figure-on-beanbag 50 50 100 face=calm
          - breath 66 34 26
      - text: Go back when the timer ends.
        picture:
          - student-desk 74 74 48
          - figure-walk 26 54 90
          - timer 74 24 40

  - key: sharpen-a-pencil
    title: Sharpen a pencil
    spoken_text: Time to sharpen your pencil.
    age: [child, teen]
    setting: school
    synonyms: [sharpener, dull pencil, broken pencil, point]
    person: leo
    picture:
      - pencil-sharp 63 34 72 rotate=-25
      - pencil-sharpener 29 50 52 rotate=-25
      - pencil-shavings 52 78 42
    steps:
      - text: Take your pencil to the sharpener.
        picture:
          - pencil-broken 54 24 86
          - pencil-sharpener 34 72 56
          - arrow-down 78 60 30 rotate=45
      - text: Keep your fingers away from the blade.
        picture:
          - pencil-sharpener 56 36 52
          - hand-point 40 60 50 rotate=25
          - prohibited 50 50 98
      - text: Put the pencil in the hole.
        picture:
          - pencil-sharpener 25 56 48
          - pencil-sharp 70 56 58
          - arrow-left 66 28 34
      - text: Turn the pencil until it is sharp.
        picture:
          - hand-pinch 79 58 40
          - pencil-sharp -10 0 62 held
          - pencil-sharpener 24 60 46
          - arrow-circular 58 24 36
      - text: Put the shavings in the trash.
        picture:
          - trash-can 44 68 62
          - pencil-shavings 44 24 44
          - arrow-down 84 36 30

  - key: write-name
    title: Write your name
    spoken_text: Time to write your name.
    age: [child, teen]
    setting: school
    synonyms: [handwriting, print, letters, sign, trace]
    person: leo
    picture:
      - name-sheet 40 62 78
      - pencil-sharp 84 38 46 rotate=-66
    steps:
      - text: Hold your pencil.
        picture:
          - hand-with-pencil 50 50 98
      - text: Find the line for your name.
        picture:
          - name-sheet-blank 48 44 92
          - hand-press 72 62 48
      - text: Write the first letter.
        picture:
          - name-sheet-started 46 56 88
          - hand-with-pencil 71 33 56
      - text: Write the rest of your name.
        picture:
          - name-sheet 36 58 70
          - hand-with-pencil 82 42 40
          - arrow-right 46 16 32

  - key: cut-with-scissors
    title: Cut with scissors
    spoken_text: Time to cut with scissors.
    age: [child, teen]
    setting: school
    synonyms: [cutting, snip, craft, paper, fine motor]
    person: zoe
    picture:
      - cutting-sheet-half-cut 38 50 74
      - school-scissors-open 58 50 62
      - hand-hold 84 54 30
    steps:
      - text: Put your thumb and fingers in the handles.
        picture:
          - school-scissors-open 42 50 82
          - hand-pinch 76 50 46
      - text: Hold the paper with your other hand.
        picture:
          - hand-give 26 74 48 flip
          - cutting-sheet -24 -26 72 held
      - text: Keep your fingers away from the blades.
        picture:
          - school-scissors-open 56 42 64
          - hand-point 36 68 40
          - prohibited 50 50 98
      - text: Cut slowly along the line.
        picture:
          - cutting-sheet-half-cut 42 58 80
          - school-scissors-open 66 58 64
          - arrow-left 40 13 32
      - text: Put the closed scissors away.
        picture:
          - school-scissors-closed 46 34 60 rotate=-90
          - pencil-box 46 66 72
          - arrow-down 86 26 30

  - key: use-a-glue-stick
    title: Use a glue stick
    spoken_text: Time to use your glue stick.
    age: [child, teen]
    setting: school
    synonyms: [paste, gluing, craft, collage]
    person: emma
    picture:
      - paper-blank 40 58 82
      - paper-star-glued 38 66 50
      - hand-hold 74 34 42 rotate=25
      - glue-stick-open -7 4 62 held rotate=180
    steps:
      - text: Pull off the cap.
        picture:
          - glue-stick-open 40 64 68
          - hand-pinch 66 17 42
          - glue-stick-cap -10 0 68 held
          - arrow-up 14 26 30
      - text: Twist the bottom a little.
        picture:
          - glue-stick-open 36 44 86
          - hand-pinch 66 78 48
          - arrow-circular 76 38 32
      - text: Rub glue on the back of the shape.
        picture:
          - paper-star-glued 38 66 68
          - hand-hold 74 34 42 rotate=25
          - glue-stick-open -7 4 62 held rotate=180
          - arrow-both 80 84 32
      - text: Press the shape onto the paper.
        picture:
          - paper-blank 44 50 94
          - paper-star 42 44 54
          - hand-flat 58 72 50
          - arrow-down 88 44 28
      - text: Put the cap back on.
        picture:
          - glue-stick-open 44 64 68
          - glue-stick-cap 44 18 68
          - arrow-down 76 32 36

  - key: color-a-picture
    title: Color a picture
    spoken_text: Time to color a picture.
    age: [child]
    setting: school
    synonyms: [crayons, coloring page, art, draw]
    person: leo
    picture:
      - coloring-sheet-started 40 50 94
      - hand-with-crayon 66 39 64 color=red
    steps:
      - text: Get a coloring page.
        picture:
          - hand-give 76 62 46
          - coloring-sheet-blank -24 -12 86 held
      - text: Choose a crayon.
        picture:
          - crayon-carton 40 58 80
          - hand-pinch 76 24 44
      - text: Color inside the lines.
        picture:
          - coloring-sheet-started 40 50 94
          - hand-with-crayon 64 40 58 color=red
          - arrow-both 82 80 30
      - text: Use another color.
        picture:
          - coloring-sheet-done 40 60 78
          - hand-with-crayon 68 24 48 color=green
      - text: Put the crayons back in the box.
        picture:
          - wax-crayon 44 24 44 rotate=90 color=red
          - crayon-carton 44 68 60
          - arrow-down 80 32 34

  - key: count-with-cubes
    title: Count with cubes
    spoken_text: Time to count with cubes.
    age: [child]
    setting: school
    synonyms: [math, numbers, blocks, counting, manipulatives]
    person: zoe
    picture:
      - counting-cubes-numbered 50 48 96
      - hand-point 54 78 42
    steps:
      - text: Get your cubes.
        picture:
          - hand-palm-up 54 72 84
          - counting-cubes-pile 0 -28 60 held
      - text: Put the cubes in a row.
        picture:
          - counting-cubes-row 44 54 84
          - hand-pinch 76 30 42 rotate=-60
          - arrow-right 42 84 36
      - text: Touch each cube as you count.
        picture:
          - counting-cubes-numbered 50 48 96
          - hand-point 24 78 42
          - arrow-right 66 82 32
      - text: Write the last number you said.
        picture:
          - number-sheet 40 52 90
          - hand-with-pencil 69 45 56

  - key: use-a-calculator
    title: Use a calculator
    spoken_text: Time to use your calculator.
    age: [child, teen]
    setting: school
    synonyms: [math, add, numbers, arithmetic]
    person: kai
    picture:
      - school-calculator-second-number 44 50 98
      - hand-press 77 78 40
    steps:
      - text: Press the clear button.
        picture:
          - school-calculator 40 50 96
          - hand-press 75 61 46
      - text: Enter the first number.
        picture:
          - school-calculator-first-number 60 50 96
          - hand-press 26 77 44 flip
      - text: Press the math sign.
        picture:
          - school-calculator-operator 40 50 96
          - hand-press 75 77 44
      - text: Enter the next number.
        picture:
          - school-calculator-second-number 44 50 96
          - hand-press 61 78 42
      - text: Press equals to see the answer.
        picture:
          - school-calculator-result 38 48 92
          - hand-press 76 80 42 rotate=-30
          - check 84 20 26

  - key: measure-with-a-ruler
    title: Measure with a ruler
    spoken_text: Time to measure with a ruler.
    age: [child, teen]
    setting: school
    synonyms: [length, inches, centimeters, math]
    person: emma
    picture:
      - school-ruler-with-crayon 50 42 98 color=red
      - hand-flat 40 80 38
    steps:
      - text: Get your ruler.
        picture:
          - hand-give 74 62 48
          - school-ruler -18 -12 84 held rotate=15
      - text: Lay the ruler next to the object.
        picture:
          - wax-crayon 40 20 68 flip color=red
          - school-ruler 50 74 96
          - arrow-up 50 46 28
      - text: Line up the end with zero.
        picture:
          - school-ruler-with-crayon 55 46 86 color=red
          - highlight-ring 18 46 32
          - arrow-up 18 80 28
      - text: Read the number at the other end.
        picture:
          - school-ruler-with-crayon 50 36 96 color=red
          - highlight-ring 73 50 26
          - hand-point 78 79 40

  - key: sort-shapes
    title: Sort shapes
    spoken_text: Time to sort shapes.
    age: [child]
    setting: school
    synonyms: [matching, circle, square, triangle, math]
    person: leo
    picture:
      - shapes-sorted 44 54 84
      - hand-pinch 82 20 36 rotate=-45
    steps:
      - text: Spread out the shapes.
        picture:
          - shapes-mixed 50 40 84
          - hand-flat 46 78 42
          - arrow-both 82 86 28
      - text: Put the circles together.
        picture:
          - shape-tray-circles 46 74 88
          - hand-pinch 77 22 42
          - shape-circle -8 2 30 held
          - arrow-down 70 56 26
      - text: Put the squares together.
        picture:
          - shape-tray-squares 46 74 88
          - hand-pinch 77 22 42
          - shape-square -8 2 30 held
          - arrow-down 70 56 26
      - text: Put the triangles together.
        picture:
          - shape-tray-triangles 46 74 88
          - hand-pinch 77 22 42
          - shape-triangle -6 0 30 held
          - arrow-down 70 56 26
      - text: Put the shapes back in the bin.
        picture:
          - classroom-bin 46 68 66
          - shapes-mixed 44 26 50
          - arrow-down 86 32 30

  - key: read-with-a-partner
    title: Read with a partner
    spoken_text: Time to read with a partner.
    age: [child, teen]
    setting: school
    synonyms: [buddy reading, story, book, take turns]
    person: zoe
    picture:
      - classmate-boy-bust 72 48 74
      - bust 28 48 74 face=down
      - picture-book-open 50 76 70
    steps:
      - text: Choose a book together.
        picture:
          - classmate-boy-hold 78 52 94 flip
          - figure-hold 22 52 94
          - emoji:books 19 -6 38 held
      - text: Sit next to your partner.
        picture:
          - circle-time-rug 50 48 100
          - figure-cross-legged 28 50 88
          - classmate-boy-cross-legged 72 50 88 flip
      - text: Read your page out loud.
        picture:
          - bust 42 50 92 face=talk
          - picture-book-open 42 80 58
          - sound-waves 80 42 28
      - text: Listen while your partner reads.
        picture:
          - bust-listen 24 68 64
          - classmate-boy-bust 76 68 64
          - picture-book-open 76 85 40
          - speech-lines 56 19 34 flip
      - text: Turn the page.
        picture:
          - picture-book-open 44 60 84
          - hand-pinch 81 72 36
          - arrow-curved 48 20 36 flip

  - key: borrow-a-library-book
    title: Borrow a library book
    spoken_text: Time to borrow a library book.
    age: [child, teen]
    setting: school
    synonyms: [check out, librarian, media center, library card]
    person: emma
    picture:
      - library-bookcase 66 46 70
      - bust-hold 30 64 72
      - emoji:closed-book 0 -3 34 held
    steps:
      - text: Look at the books on the shelf.
        picture:
          - library-bookcase 68 52 66
          - figure-stand 18 54 88 face=look
      - text: Choose one book.
        picture:
          - library-bookcase 40 44 78
          - hand-hold 78 70 42
          - emoji:closed-book -14 -2 50 held
      - text: Show your library card.
        picture:
          - hand-give 74 62 50
          - school-library-card -24 -12 72 held
      - text: Let the librarian scan your book.
        picture:
          - emoji:closed-book 30 50 68
          - library-scanner 64 50 60
          - hand-hold 84 62 30 partner
      - text: Put the book in your backpack.
        picture:
          - emoji:closed-book 24 28 48
          - backpack-open 62 68 62 color=orange
          - arrow-curved 62 24 32

  - key: return-a-library-book
    title: Return a library book
    spoken_text: Time to return your library book.
    age: [child, teen]
    setting: school
    synonyms: [book drop, due date, bring back, overdue]
    person: kai
    picture:
      - library-book-drop 72 70 56
      - figure-reach 31 52 94
      - emoji:closed-book 12 -4 32 held rotate=25
      - arrow-down 88 26 26
    steps:
      - text: Take the book out of your backpack.
        picture:
          - backpack-open 42 64 70 color=orange
          - emoji:closed-book 0 -16 48 held
          - arrow-up 84 32 36
      - text: Carry the book to the library.
        picture:
          - library-bookcase 74 56 52
          - figure-walk-hold 28 54 86
          - emoji:closed-book 4 -4 26 held
          - arrow-right 72 16 26
      - text: Slide the book into the return slot.
        picture:
          - library-book-drop 44 64 72
          - hand-pinch 72 16 40
          - emoji:closed-book -13 10 44 held
          - arrow-down 88 54 26

  - key: log-in-to-the-computer
    title: Log in to the computer
    spoken_text: Time to log in to the computer.
    age: [child, teen]
    setting: school
    synonyms: [sign in, password, username, laptop, computer lab]
    person: kai
    picture:
      - computer 50 50 98
      - login-form 0 0 60 held
    steps:
      - text: Press the power button.
        picture:
          - computer 40 40 76
          - device-power-button 60 58 36
          - hand-press 79 78 40
      - text: Type your username.
        picture:
          - login-name-field 50 20 88
          - school-keyboard 50 60 90
          - hand-point 58 78 42
      - text: Type your password.
        picture:
          - login-password-field 50 20 88
          - school-keyboard 50 60 90
          - hand-point 44 78 42
      - text: Press the Enter key.
        picture:
          - computer 46 46 88
          - check 0 0 34 held
          - hand-press 81 82 32 rotate=-20

  - key: put-the-tablet-on-the-charging-cart
    title: Put the tablet on the charging cart
    spoken_text: Time to put your tablet on the charging cart.
    age: [child, teen]
    setting: school
    synonyms: [plug in, charger, device, battery]
    person: emma
    picture:
      - tablet-charging-cart 69 70 58
      - school-tablet 32 27 60
      - tablet-charging-icon 0 0 36 held
      - arrow-curved 78 24 30
    steps:
      - text: Turn off the screen.
        picture:
          - school-tablet 46 42 86
          - device-power-button 0 0 34 held
          - hand-press 68 68 48
      - text: Carry the tablet with both hands.
        picture:
          - hands-hold 50 48 100
          - school-tablet 0 0 72 held
      - text: Slide it into your slot.
        picture:
          - tablet-charging-cart 42 62 74
          - hand-pinch 82 14 32
          - school-tablet -8 10 32 held rotate=90
          - arrow-down 88 54 26
      - text: Plug in the cable.
        picture:
          - school-tablet 33 50 62
          - tablet-charging-icon 0 0 32 held
          - tablet-charging-cable 81 57 36
          - arrow-left 80 28 26

  - key: take-a-test
    title: Take a test
    spoken_text: Time to take your test.
    age: [child, teen]
    setting: school
    synonyms: [quiz, exam, assessment, answer sheet]
    person: emma
    picture:
      - test-sheet 38 54 88
      - hand-with-pencil 75 49 56
      - wall-clock 84 16 28
    steps:
      - text: Keep only a pencil on your desk.
        picture:
          - student-desk 50 56 86
          - pencil-sharp 50 28 50 rotate=-8
      - text: Listen to the directions.
        picture:
          - bust-listen 24 70 60
          - bust 77 68 64 partner face=talk
          - speech-bubble 52 20 38 flip
          - test-sheet 0 0 22 held flip
      - text: Read each question.
        picture:
          - bust-hold 50 50 100 face=down
          - test-sheet 0 -2 44 held
      - text: Mark your answer.
        picture:
          - test-sheet 42 52 92
          - hand-with-pencil 56 33 56
      - text: Check your answers.
        picture:
          - test-sheet-done 40 50 92
          - emoji:magnifying-glass-tilted-left 72 68 50
          - check 85 18 26
      - text: Give the test to your teacher.
        picture:
          - figure-hold 78 50 98 flip partner
          - figure-hold 24 54 90
          - test-sheet-done 18 -8 40 held

  - key: copy-from-the-board
    title: Copy from the board
    spoken_text: Time to copy from the board.
    age: [child, teen]
    setting: school
    synonyms: [take notes, notebook, whiteboard, writing]
    person: kai
    picture:
      - chalkboard 34 28 64
      - spiral-notebook-written 52 73 52
      - hand-with-pencil 77 62 44
      - arrow-curved 80 24 26
    steps:
      - text: Open your notebook.
        picture:
          - spiral-notebook 42 52 88
          - hand-pinch 80 70 38
      - text: Look at the board.
        picture:
          - chalkboard 67 29 62
          - bust 24 70 60 face=look
          - gaze-line 56 64 24 rotate=-30
      - text: Write a few words at a time.
        picture:
          - spiral-notebook-written 40 52 90
          - hand-with-pencil 67 33 56
      - text: Check that your notes match the board.
        picture:
          - chalkboard 34 28 64
          - spiral-notebook-written 72 70 56
          - check 26 76 32

  - key: work-in-a-group
    title: Work in a group
    spoken_text: Time to work with your group.
    age: [child, teen]
    setting: school
    synonyms: [teamwork, project, classmates, cooperate]
    person: leo
    picture:
      - group-at-table 50 48 100
      - class-poster 50 78 28
    steps:
      - text: Sit with your group.
        picture:
          - group-at-table 50 52 94
      - text: Listen to each person.
        picture:
          - bust-listen 25 68 64
          - classmate-girl-bust 76 68 64
          - speech-lines 56 19 34 flip
      - text: Share your idea.
        picture:
          - bust 24 69 62 face=talk
          - classmate-boy-bust 77 69 62
          - speech-bubble 50 21 40
          - emoji:light-bulb 0 0 24 held
      - text: Do your part of the work.
        picture:
          - class-poster 42 58 80
          - hand-with-pencil 73 61 56
      - text: Clean up together.
        picture:
          - classmate-boy-hold 78 52 94 flip
          - figure-hold 22 52 94
          - pencil-box 19 -6 40 held

  - key: give-a-presentation
    title: Give a presentation
    spoken_text: Time to give your presentation.
    age: [child, teen]
    setting: school
    synonyms: [speech, show and tell, report, public speaking]
    person: emma
    picture:
      - class-poster 68 28 58
      - figure-reach 28 50 88 face=talk
      - classmates-from-behind 70 72 56
    steps:
      - text: Walk to the front of the class.
        picture:
          - chalkboard 70 30 56
          - figure-walk 26 54 90
          - arrow-right 68 76 28
      - text: Show your poster.
        picture:
          - bust-show 30 67 66
          - class-poster 16 -25 56 held
      - text: Take a slow breath.
        picture:
          - bust-hands-on-chest 44 52 96 face=blow
          - breath 78 48 34
      - text: Speak slowly to the class.
        picture:
          - figure-stand 22 52 94 face=talk
          - speech-lines 58 22 40
          - classmates-from-behind 68 70 60
      - text: Answer questions.
        picture:
          - bust 24 69 62 face=talk
          - classmate-girl-bust 77 69 62
          - speech-bubble 54 20 38 flip
          - question 0 0 22 held flip

  - key: put-papers-in-a-binder
    title: Put papers in a binder
    spoken_text: Time to put your papers in your binder.
    age: [child, teen]
    setting: school
    synonyms: [organize, three ring, handouts, notes]
    person: kai
    picture:
      - ring-binder-filled 46 64 88
      - three-hole-paper 76 26 46 rotate=10
      - arrow-curved 40 18 28 flip
    steps:
      - text: Open your binder.
        picture:
          - ring-binder-open 50 62 94
          - arrow-curved 50 17 32 flip
      - text: Pull the rings open.
        picture:
          - ring-binder-rings-open 50 62 94
          - arrow-both 50 15 42
      - text: Put the holes over the rings.
        picture:
          - ring-binder-rings-open 44 64 84
          - hand-pinch 83 30 32
          - three-hole-paper -10 14 58 held
          - arrow-down 30 18 28
      - text: Push the rings closed from the sides.
        picture:
          - ring-binder-filled 50 62 94
          - arrow-right 32 16 28
          - arrow-left 68 16 28
      - text: Close your binder.
        picture:
          - ring-binder 44 54 86
          - hand-flat 56 72 44
          - check 86 18 24

  - key: clean-out-desk
    title: Clean out your desk
    spoken_text: Time to clean out your desk.
    age: [child, teen]
    setting: school
    synonyms: [tidy, organize, messy desk, declutter]
    person: leo
    picture:
      - student-desk-messy 36 52 70
      - trash-can 80 78 42
      - crumpled-paper-ball 82 50 20
      - arrow-curved 74 22 30
    steps:
      - text: Take everything out of your desk.
        picture:
          - student-desk-messy 42 56 80
          - hand-pinch 80 54 38
          - arrow-right 82 18 28
      - text: Recycle the papers you do not need.
        picture:
          - recycling-bin 44 70 58
          - hand-pinch 68 18 42
          - crumpled-paper-ball -10 4 34 held
          - arrow-down 86 56 26
      - text: Put your pencils in their box.
        picture:
          - pencil-sharp 46 32 56 rotate=-90
          - pencil-box 46 66 72
          - arrow-down 86 26 30
      - text: Wipe your desk.
        picture:
          - table-top 50 50 98
          - hand-flat 52 56 42
          - cloth 0 -2 38 held
          - arrow-both 50 14 40
      - text: Put your books back neatly.
        picture:
          - student-desk-tidy 48 56 88
          - sparkle 84 15 26

  - key: buy-school-lunch
    title: Buy school lunch
    spoken_text: Time to buy your school lunch.
    age: [child, teen]
    setting: school
    synonyms: [cafeteria, hot lunch, lunch line, lunchroom]
    person: zoe
    picture:
      - bust 70 38 50 partner outfit=apron
      - cafeteria-counter 66 58 64
      - figure-hold 22 54 90
      - cafeteria-tray-full 12 0 40 held
    steps:
      - text: Wait in the lunch line.
        picture:
          - classmates-in-line 44 58 82
          - figure-stand 17 63 69
          - cafeteria-tray-full 78 17 38
      - text: Take a tray.
        picture:
          - hand-give 77 60 44
          - cafeteria-tray -26 -8 76 held
      - text: Choose your food.
        picture:
          - cafeteria-counter 50 52 96
          - hand-press 66 22 40 rotate=-95
      - text: Take a milk.
        picture:
          - hand-hold 74 62 50
          - school-milk -24 -12 78 held
      - text: Pay at the register.
        picture:
          - cash-register 34 42 66
          - hand-give 77 76 44
          - dollar-bill -12 -3 44 held
      - text: Carry your tray to a table.
        picture:
          - table 76 80 46
          - figure-carry 32 52 92
          - cafeteria-tray-full 8 -2 40 held
          - arrow-curved 84 48 22

  - key: return-lunch-tray
    title: Return your lunch tray
    spoken_text: Time to return your lunch tray.
    age: [child, teen]
    setting: school
    synonyms: [cafeteria, clean up, tray return, after lunch]
    person: kai
    picture:
      - cafeteria-tray-stack 73 74 50
      - figure-carry 33 52 94
      - cafeteria-tray-used 14 -10 42 held
      - arrow-down 90 42 24
    steps:
      - text: Put your trash on your tray.
        picture:
          - cafeteria-tray-used 46 66 86
          - hand-pinch 62 18 42
          - crumpled-paper-ball -8 2 26 held
          - arrow-down 16 22 26
      - text: Carry the tray with both hands.
        picture:
          - hands-hold 50 48 100
          - cafeteria-tray-used 0 0 74 held
      - text: Empty the trash into the can.
        picture:
          - trash-can 36 72 54
          - cafeteria-tray 68 28 52 rotate=-35
          - crumpled-paper-ball 36 42 22
          - arrow-down 14 30 24
      - text: Put the tray on the stack.
        picture:
          - cafeteria-tray-stack 44 68 62
          - hand-give 74 22 40
          - cafeteria-tray -20 0 48 held
          - arrow-down 88 56 26

  - key: open-a-milk-carton
    title: Open a milk carton
    spoken_text: Time to open your milk.
    age: [child, teen]
    setting: school
    synonyms: [spout, drink, lunch, cafeteria]
    person: leo
    picture:
      - school-milk-open 40 54 86
      - hand-pinch 82 30 34
    steps:
      - text: Hold the carton on the table.
        picture:
          - table-top 50 62 88
          - hand-hold 72 44 42
          - school-milk -18 -8 60 held
      - text: Push the two flaps back.
        picture:
          - school-milk-flaps-spread 44 60 80
          - arrow-both 62 16 44
      - text: Squeeze the flaps forward.
        picture:
          - school-milk-flaps-spread 44 62 76
          - arrow-right 38 20 26
          - arrow-left 82 20 26
      - text: Pull the spout open.
        picture:
          - school-milk-open 36 62 76
          - hand-pinch 80 36 38
          - arrow-right 70 12 28

  - key: fill-water-bottle
    title: Fill your water bottle
    spoken_text: Time to fill your water bottle.
    age: [child, teen]
    setting: school
    synonyms: [refill, fountain, drink, hydrate]
    person: emma
    picture:
      - bottle-filler-running 46 50 98
      - hand-hold 66 68 38
    steps:
      - text: Twist off the cap.
        picture:
          - refill-bottle-empty 40 64 70
          - hand-pinch 64 20 42
          - refill-bottle-cap -9 0 36 held
          - arrow-circular 80 58 30 flip
      - text: Hold the bottle under the spout.
        picture:
          - bottle-filler 46 50 98
          - hand-hold 66 68 38
          - refill-bottle-empty -14 -5 52 held
      - text: Press the button.
        picture:
          - bottle-filler-running 40 52 92
          - hand-press 76 34 44
      - text: Stop when the bottle is almost full.
        picture:
          - hand-hold 66 60 52
          - refill-bottle-full -18 -8 90 held
          - check 82 20 28
      - text: Twist the cap on tight.
        picture:
          - refill-bottle-full 40 60 78
          - hand-pinch 65 24 42
          - refill-bottle-cap -10 2 40 held
          - arrow-circular 80 62 30

  - key: use-hand-sanitizer
    title: Use hand sanitizer
    spoken_text: Time to use hand sanitizer.
    age: [child, teen]
    setting: school
    synonyms: [clean hands, germs, gel, sanitize]
    person: zoe
    picture:
      - sanitizer-pump 68 50 90
      - hand-palm-up 27 62 52 flip
      - sanitizer-gel 42 36 22
      - sparkle 16 22 26
    steps:
      - text: Pump once into your hand.
        picture:
          - sanitizer-pump 68 62 72
          - hand-palm-up 30 70 56 flip
          - sanitizer-gel 46 52 20
          - arrow-down 72 15 26
      - text: Rub your palms together.
        picture:
          - hands-rub 50 58 80
          - sanitizer-gel 16 34 24
          - arrow-both 52 11 36
      - text: Keep it away from your eyes and mouth.
        picture:
          - emoji:eye 62 32 34
          - emoji:mouth 74 54 22
          - sanitizer-pump 36 60 48
          - prohibited 50 50 98
      - text: Rub all over until your hands are dry.
        picture:
          - hands-open 50 54 90
          - sparkle 84 16 28
          - arrow-circular 18 16 26

  - key: cover-cough
    title: Cover your cough
    spoken_text: Remember to cover your cough.
    age: [child, teen]
    setting: school
    synonyms: [sneeze, elbow, germs, cold]
    person: leo
    picture:
      - bust-cough-into-elbow 50 50 100 face=pain
    steps:
      - text: Turn away from other people.
        picture:
          - classmate-girl-stand 18 54 88
          - figure-stand 68 52 94 face=open
          - arrow-curved 43 16 24
          - breath 89 26 18
      - text: Lift your elbow to your mouth.
        picture:
          - bust-cough-into-elbow 44 53 94 face=neutral
          - arrow-up 88 76 32
      - text: Cough into your elbow.
        picture:
          - bust-cough-into-elbow 46 52 96 face=pain
          - check 85 16 26
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: visit-the-school-nurse
    title: Visit the school nurse
    spoken_text: Time to visit the school nurse.
    age: [child, teen]
    setting: school
    synonyms: [health office, sick, hurt, clinic, first aid]
    person: kai
    picture:
      - nurse-office-door 50 34 64
      - bust 77 68 64 partner outfit=doctor
      - bust-hand-at-face 22 71 58 face=sad
    steps:
      - text: Tell your teacher you need the nurse.
        picture:
          - bust 24 70 60 face=sad
          - bust 77 68 64 partner
          - speech-bubble 48 21 40
          - emoji:stethoscope 0 0 24 held
      - text: Walk to the nurse's office.
        picture:
          - nurse-office-door 70 50 94
          - figure-walk 22 57 82 face=neutral
          - arrow-right 52 72 20
      - text: Show the nurse what is wrong.
        picture:
          - bust-hand-at-chest 26 66 68 face=pain
          - bust 75 66 68 partner outfit=doctor face=neutral
          - highlight-ring 27 85 28
      - text: Sit still while the nurse helps you.
        picture:
          - figure-sit 30 54 90 face=neutral
          - figure-hold 76 50 98 partner flip outfit=doctor
          - emoji:thermometer 6 -10 28 held
      - text: Listen to what to do next.
        picture:
          - bust-listen 24 70 60
          - bust 77 68 64 partner outfit=doctor face=talk
          - speech-lines 52 20 36 flip

  - key: go-down-the-slide
    title: Go down the slide
    spoken_text: Time to play on the slide.
    age: [child]
    setting: school
    synonyms: [playground, recess, play outside, park]
    person: zoe
    picture:
      - figure-on-slide 50 50 100 face=grin
    steps:
      - text: Hold on and climb the ladder.
        picture:
          - figure-on-slide-ladder 52 52 94
          - arrow-up 76 16 28
      - text: Sit down at the top.
        picture:
          - figure-on-slide-top 50 50 100
      - text: Wait until the slide is clear.
        picture:
          - figure-on-slide-top 46 52 96 face=down
          - gaze-line 62 44 30 rotate=50
          - timer 82 18 30
      - text: Slide down feet first.
        picture:
          - figure-on-slide 50 52 96 face=grin
          - arrow-right 82 44 30 rotate=50
      - text: Walk away from the bottom.
        picture:
          - school-slide 34 64 66
          - figure-walk 80 62 70
          - arrow-right 78 14 28

  - key: take-turns-on-the-swing
    title: Take turns on the swing
    spoken_text: Time to take turns on the swing.
    age: [child]
    setting: school
    synonyms: [playground, recess, share, swinging]
    person: leo
    picture:
      - figure-on-swing 39 54 76 face=grin
      - classmate-girl-stand 87 62 60 flip
      - arrow-both 76 10 26
    steps:
      - text: Stand back and wait for your turn.
        picture:
          - classmate-girl-on-swing 64 60 70
          - figure-stand 14 64 62
          - timer 15 16 26
      - text: Sit down and hold both chains.
        picture:
          - figure-on-swing 50 50 98
      - text: Swing back and forth.
        picture:
          - figure-swinging 48 50 96 face=grin
          - arrow-both 78 88 32
      - text: Stop the swing before you get off.
        picture:
          - figure-on-swing 42 58 80
          - school-stop-sign 83 17 30
      - text: Let a friend have a turn.
        picture:
          - classmate-girl-on-swing 37 58 72
          - figure-wave 85 62 64 flip

  - key: change-for-pe
    title: Change for PE
    spoken_text: Time to change for PE.
    age: [child, teen]
    setting: school
    synonyms: [gym clothes, physical education, locker room, sneakers]
    person: kai
    picture:
      - shirt 24 22 42 color=green
      - gym-shorts 24 56 36
      - sneaker 24 84 36 color=red
      - figure-in-gym-clothes 72 52 94
    steps:
      - text: Take your gym clothes to the locker room.
        picture:
          - school-locker-row 72 48 54
          - figure-carry 32 52 92
          - folded-clothes 2 -1 32 held
      - text: Put on your gym shirt.
        picture:
          - bust-pull-on-shirt 46 52 96
          - arrow-down 88 44 28
      - text: Put on your gym shorts.
        picture:
          - gym-shorts 44 54 80
          - hand-pinch 82 30 32
          - arrow-up 88 70 28
      - text: Put on your sneakers.
        picture:
          - foot-shoe 48 50 92 color=red
      - text: Put your other clothes in the locker.
        picture:
          - school-locker-open 66 52 80
          - folded-clothes 20 62 38
          - arrow-curved 22 30 28

  - key: play-catch
    title: Play catch
    spoken_text: Time to play catch.
    age: [child, teen]
    setting: school
    synonyms: [ball, throw, toss, recess, gym]
    person: zoe
    picture:
      - figure-reach-up 22 60 76
      - classmate-boy-hold 82 60 76 flip
      - playground-ball 54 24 24
      - arrow-curved 55 50 20
    steps:
      - text: Stand a few steps from your partner.
        picture:
          - figure-stand 16 54 88
          - classmate-boy-stand 84 54 88 flip
          - arrow-both 50 70 38
      - text: Throw the ball gently.
        picture:
          - figure-reach 31 52 94
          - playground-ball 72 30 30
          - arrow-right 76 58 32
      - text: Hold out your hands.
        picture:
          - hands-open 50 64 72
          - playground-ball 50 17 28
      - text: Catch the ball with both hands.
        picture:
          - bust-hold 50 50 100 face=grin
          - playground-ball 0 -1 42 held

  - key: shoot-a-basketball
    title: Shoot a basketball
    spoken_text: Time to shoot a basketball.
    age: [child, teen]
    setting: school
    synonyms: [hoop, basket, gym, sports, free throw]
    person: emma
    picture:
      - basketball-hoop-on-pole 74 50 98
      - figure-reach-up 25 60 78
      - emoji:basketball 5 -10 24 held
    steps:
      - text: Hold the ball with both hands.
        picture:
          - bust-hold 50 50 100
          - emoji:basketball 0 -1 42 held
      - text: Look at the hoop.
        picture:
          - bust 26 66 68 face=look
          - basketball-hoop 74 28 52
          - gaze-line 56 54 20 rotate=-30
      - text: Bend your knees.
        picture:
          - basketball-hoop-on-pole 78 46 84
          - figure-squat 36 54 88
          - emoji:basketball 2 -10 26 held
          - arrow-down 10 46 24
      - text: Push the ball up toward the hoop.
        picture:
          - basketball-hoop 78 23 42
          - figure-reach-up 26 62 74
          - emoji:basketball 44 22 24
          - arrow-up 62 54 30 rotate=45
      - text: Get the ball after it drops.
        picture:
          - basketball-hoop 78 21 38
          - figure-bend 38 54 90
          - emoji:basketball 14 8 28 held
          - arrow-down 80 56 24

  - key: jump-rope
    title: Jump rope
    spoken_text: Time to jump rope.
    age: [child, teen]
    setting: school
    synonyms: [skipping, recess, exercise, gym]
    person: zoe
    picture:
      - figure-rope-skipping 50 50 100 face=grin
    steps:
      - text: Hold one handle in each hand.
        picture:
          - jump-rope-handles 50 46 96
          - hand-hold 82 70 32
          - hand-hold 18 70 32 flip
      - text: Put the rope behind your feet.
        picture:
          - figure-rope-behind 50 50 98
      - text: Swing the rope over your head.
        picture:
          - figure-rope-overhead 44 50 98
          - arrow-curved 84 18 26
      - text: Jump over the rope.
        picture:
          - figure-rope-jump 44 50 98 face=grin
          - arrow-up 89 66 30

  - key: play-the-drum
    title: Play the drum
    spoken_text: Time to play the drum.
    age: [child, teen]
    setting: school
    synonyms: [music class, rhythm, beat, band, percussion]
    person: kai
    picture:
      - bust-drumming 50 50 100 face=grin
      - music-notes 85 16 26
    steps:
      - text: Put the drum in front of you.
        picture:
          - figure-cross-legged 32 52 100
          - classroom-drum 75 70 46
          - arrow-down 76 32 28
      - text: Hold one stick in each hand.
        picture:
          - classroom-drum 50 74 50
          - hand-with-mallet 74 46 66 rotate=115
          - hand-with-mallet 26 46 66 flip rotate=-115
      - text: Tap the drum with the beat.
        picture:
          - classroom-drum 44 64 70
          - hand-with-mallet 70 36 58
          - music-notes 18 20 30
      - text: Stop when the teacher says stop.
        picture:
          - classroom-drum 24 76 44
          - bust-raise-hand 66 64 72 partner flip face=talk
          - school-stop-sign 17 22 28

  - key: shape-clay
    title: Shape clay
    spoken_text: Time to make something with clay.
    age: [child, teen]
    setting: school
    synonyms: [pottery, modeling dough, sculpt, art class]
    person: emma
    picture:
      - bust-at-table 50 50 100 face=down
      - clay-pinch-pot 0 -3 40 held
      - clay-lump 36 5 20 held
    steps:
      - text: Put the clay on your mat.
        picture:
          - clay-mat 50 48 98
          - clay-lump 50 60 58
          - arrow-down 50 20 30
      - text: Squeeze the clay until it is soft.
        picture:
          - clay-lump 50 42 80
          - hand-grip 50 68 56
          - arrow-right 13 30 22
          - arrow-left 87 30 22
      - text: Roll it into a ball.
        picture:
          - clay-mat 50 50 98
          - clay-ball 44 66 46
          - hand-give 56 42 66
          - arrow-circular 18 20 30
      - text: Pinch it into a bowl shape.
        picture:
          - clay-mat 50 50 98
          - clay-pinch-pot 42 62 66
          - hand-pinch 76 38 44 rotate=-35
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26

  - key: use-a-microscope
    title: Use a microscope
    spoken_text: Time to use the microscope.
    age: [child, teen]
    setting: school
    synonyms: [science, lab, biology, magnify]
    person: kai
    picture:
      - school-microscope 38 54 88
      - microscope-view 78 22 40
    steps:
      - text: Hold the glass slide by its edges.
        picture:
          - hand-pinch 76 50 46
          - microscope-slide -24 0 66 held
      - text: Put the slide under the lens.
        picture:
          - school-microscope 64 50 90
          - hand-pinch 18 56 34 flip
          - microscope-slide -10 0 32 held
          - arrow-right 22 30 26
      - text: Look through the eyepiece.
        picture:
          - bust 30 60 80 face=down
          - school-microscope 58 70 60
          - microscope-view 80 20 34
      - text: Turn the knob until the picture is clear.
        picture:
          - school-microscope 36 52 90
          - hand-pinch 77 58 42
          - arrow-circular 80 24 30

  - key: follow-a-fire-drill
    title: Follow a fire drill
    spoken_text: This is a fire drill. Follow your teacher outside.
    age: [child, teen]
    setting: school
    synonyms: [alarm, evacuate, emergency, practice, exit]
    person: leo
    picture:
      - classmates-walking 50 56 88
      - figure-walk 21 65 65 face=neutral
      - school-fire-bell 36 18 34
      - arrow-right 72 16 28
    steps:
      - text: Stop your work when the alarm rings.
        picture:
          - bust-at-table 38 63 72 face=look
          - school-fire-bell 76 25 44
      - text: Cover your ears if it is too loud.
        picture:
          - bust-hands-on-ears 40 61 78 face=neutral
          - school-fire-bell 81 19 34
      - text: Line up with your class.
        picture:
          - classmates-in-line 50 50 100
          - figure-stand 17 56 84 face=neutral
      - text: Walk outside behind your teacher.
        picture:
          - door-open 76 52 78
          - figure-walk 52 56 80 partner face=neutral
          - figure-walk 18 64 64 face=neutral
      - text: Stay with your class, away from the building.
        picture:
          - emoji:school 80 20 36
          - emoji:deciduous-tree 84 76 36
          - classmates-in-line 38 62 74
          - figure-stand 13 66 62

  - key: erase-the-board
    title: Erase the board
    spoken_text: Time to erase the board.
    age: [child, teen]
    setting: school
    synonyms: [whiteboard, chalkboard, eraser, class job]
    person: zoe
    picture:
      - chalkboard-half-erased 42 36 80
      - figure-reach-up 72 58 82 flip
      - board-eraser 4 -2 26 held rotate=-70
    steps:
      - text: Ask if you can erase the board.
        picture:
          - bust 24 71 58 face=talk
          - bust 77 68 64 partner
          - question-bubble 46 22 42
          - chalkboard-half-erased 0 0 28 held
      - text: Pick up the eraser.
        picture:
          - board-eraser 44 66 76
          - hand-pinch 60 32 50 rotate=-60
          - arrow-up 16 26 30
      - text: Wipe from top to bottom.
        picture:
          - chalkboard-half-erased 44 44 86
          - hand-flat 58 60 42
          - board-eraser 0 -12 38 held
          - arrow-down 91 50 30
      - text: Put the eraser back on the ledge.
        picture:
          - chalkboard-blank 50 50 96
          - board-eraser 62 70 32
          - arrow-down 62 44 26
          - sparkle 28 38 24

  - key: hand-out-papers
    title: Hand out papers
    spoken_text: Time to hand out papers.
    age: [child, teen]
    setting: school
    synonyms: [pass out, worksheets, class job, distribute]
    person: emma
    picture:
      - classmate-girl-sit-at-table 64 64 70 flip
      - figure-hold 25 52 94
      - math-worksheet 12 -2 32 held rotate=15
      - arrow-curved 56 18 24
    steps:
      - text: Get the papers from your teacher.
        picture:
          - figure-hold 78 50 98 flip partner
          - figure-hold 24 54 90
          - worksheet-stack 18 -8 38 held
          - arrow-left 50 78 22
      - text: Walk to each desk.
        picture:
          - student-desk 76 76 44
          - figure-walk-hold 31 52 92
          - worksheet-stack 8 -6 32 held
          - arrow-right 82 40 24
      - text: Give one paper to each person.
        picture:
          - classmate-boy-bust 77 66 68
          - hand-give 18 74 34 flip
          - math-worksheet -12 -10 44 held flip
          - arrow-right 34 26 28
      - text: Put the extra papers in the tray.
        picture:
          - homework-tray 46 68 80
          - worksheet-stack 44 28 52
          - arrow-down 84 26 34

  - key: use-talker
    title: Use your talker
    spoken_text: You can use your talker to say what you want.
    age: [child, teen]
    setting: school
    synonyms: [AAC, communication device, speech device, voice output]
    person: leo
    picture:
      - speech-talker 68 70 62
      - bust-point 23 69 62
      - speech-lines 74 23 42
    steps:
      - text: Turn on your talker.
        picture:
          - speech-talker 42 54 80
          - device-power-button 76 24 30
          - hand-press 84 40 30
      - text: Look for the picture you want.
        picture:
          - bust 24 70 60 face=look
          - speech-talker 67 32 62
          - gaze-line 56 70 22 rotate=-30
      - text: Press the picture.
        picture:
          - speech-talker 48 44 90
          - hand-press 67 66 48
      - text: Let your talker say it.
        picture:
          - speech-talker 36 68 66
          - speech-bubble 72 25 48
          - emoji:red-apple 0 0 26 held
          - sound-waves 83 70 26
      - text: Wait for an answer.
        picture:
          - bust 24 69 62
          - speech-talker 28 85 34
          - bust 77 68 64 partner face=talk
          - timer 50 18 32

  - key: wait-for-pickup
    title: Wait for pickup
    spoken_text: Time to wait for your ride home.
    age: [child, teen]
    setting: school
    synonyms: [dismissal, car line, go home, ride, carpool]
    person: zoe
    picture:
      - school-curb 50 50 100
      - emoji:automobile 68 32 58
      - figure-stand-with-backpack 24 62 68
      - timer 16 15 26
    steps:
      - text: Get your coat and backpack.
        picture:
          - coat 30 44 56 color=pink
          - emoji:backpack 72 62 56
      - text: Walk to the pickup spot.
        picture:
          - emoji:school 26 30 48
          - sidewalk 50 52 100
          - figure-walk-with-backpack 58 54 76
          - arrow-right 87 56 22
      - text: Wait on the sidewalk with your teacher.
        picture:
          - sidewalk 50 52 100
          - figure-stand 62 46 88 partner
          - figure-stand-with-backpack 32 56 68
          - timer 87 16 22
      - text: Stay back until your car stops.
        picture:
          - school-curb 50 50 100
          - emoji:automobile 68 32 58
          - figure-stand-with-backpack 22 62 68
          - school-stop-sign 52 82 28
      - text: Walk to the car with your teacher.
        picture:
          - school-curb 50 50 100
          - emoji:automobile 72 34 54
          - figure-walk 20 56 82 partner
          - figure-walk-with-backpack 50 71 52
