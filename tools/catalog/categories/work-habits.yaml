name: Work habits
position: 220
tile: yellow
synonyms: [job]
tasks:
  - key: clock-in
    title: Clock in
    spoken_text: Time to clock in.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [time clock, punch in, badge, start shift, sign in]
    person: ben
    picture:
      - time-clock 75 34 62
      - figure-reach 34 52 94
      - badge 5 2 22 held
    steps:
      - text: Get your badge.
        picture:
          - hand-give 72 66 54
          - badge -20 -16 74 held
      - text: Go to the time clock.
        picture:
          - figure-walk 26 54 90
          - time-clock 78 32 54
          - arrow-right 68 76 28
      - text: Hold your badge on the reader.
        picture:
          - time-clock 36 46 88
          - hand-give 76 78 44
          - badge -14 -3 38 held
      - text: Wait for the check mark.
        picture:
          - time-clock 42 50 92
          - check 74 72 42

  - key: clock-out
    title: Clock out
    spoken_text: Time to clock out.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [punch out, end shift, sign out, time clock, go home]
    person: nia
    picture:
      - time-clock 20 30 48
      - door-open 76 58 66
      - figure-walk 46 58 80
      - arrow-right 76 14 24
    steps:
      - text: Check that your shift is over.
        picture:
          - bust 26 68 64 face=look outfit=badge
          - wall-clock 60 22 40
          - door-open 78 72 50
      - text: Go to the time clock.
        picture:
          - figure-walk 26 54 90
          - time-clock 78 32 54
          - arrow-right 68 76 28
      - text: Hold your badge on the reader.
        picture:
          - time-clock 36 46 88
          - hand-give 76 78 44
          - badge -14 -3 38 held
      - text: Wait for the check mark.
        picture:
          - time-clock 42 50 92
          - check 74 72 42
      - text: Get your things to go home.
        picture:
          - coat 32 42 60
          - emoji:backpack 72 68 50

  - key: put-on-uniform
    title: Put on your uniform
    spoken_text: Time to put on your uniform.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [work clothes, apron, name tag, dress code]
    person: sam
    picture:
      - shirt 42 42 78 color=purple
      - staff-apron 42 58 70
      - badge 80 72 38
    steps:
      - text: Put on your clean work shirt.
        picture:
          - bust-pull-on-shirt 50 50 100
      - text: Put on your work pants.
        picture:
          - figure-pull-on-pants 46 50 96
          - arrow-up 80 66 30
      - text: Put on your work shoes.
        picture:
          - foot-shoe 50 50 88 color=charcoal
      - text: Tie on your apron.
        picture:
          - staff-apron 50 50 92
      - text: Clip on your name badge.
        picture:
          - bust-hand-at-chest 42 54 92 outfit=apron
          - badge 78 66 42
      - text: Check yourself in the mirror.
        picture:
          - mirror 50 50 96
          - bust 50 61 54 outfit=apron
          - check 80 20 28

  - key: check-work-schedule
    title: Check your work schedule
    spoken_text: Time to check your work schedule.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [shifts, roster, work hours, days off, calendar]
    person: omar
    picture:
      - shift-schedule 66 34 62
      - bust 27 70 60 outfit=badge face=look
    steps:
      - text: Go to the schedule.
        picture:
          - figure-walk 26 54 90 outfit=badge
          - shift-schedule 73 32 50
          - arrow-right 68 76 28
      - text: Find your name.
        picture:
          - shift-schedule 53 48 88
          - highlight-ring 24 54 38
      - text: Find your next work day and time.
        picture:
          - shift-schedule 46 42 84
          - hand-press 74 66 42
      - text: Write your shift on your calendar.
        picture:
          - wall-calendar 40 54 76
          - hand-pinch 80 44 36
          - emoji:pencil -3 4 40 held

  - key: take-a-work-break
    title: Take a work break
    spoken_text: Time to take your break.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [break room, rest, snack, coffee break]
    person: grace
    picture:
      - couch 48 68 88 color=teal
      - bust-hold 46 46 62 outfit=apron face=calm
      - mug 1 -3 26 held color=red
      - timer 83 19 32
    steps:
      - text: Tell your supervisor you are going on break.
        picture:
          - bust 25 71 58 face=talk outfit=badge
          - bust 76 71 58 partner outfit=badge
          - speech-bubble 52 23 44
          - mug 0 0 26 held color=red
      - text: Set a timer.
        picture:
          - timer 44 54 76
          - hand-press 74 40 42
      - text: Sit down for a snack or a drink.
        picture:
          - bust-at-table 50 50 100 outfit=badge
          - emoji:red-apple -10 -4 24 held
          - glass-of-water 14 -6 28 held
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
      - text: Go back to work when the timer rings.
        picture:
          - timer 20 24 36
          - figure-walk 44 56 84 outfit=badge
          - desk 78 78 40
          - arrow-right 78 44 26

  - key: ask-supervisor-for-help
    title: Ask your supervisor for help
    spoken_text: It is okay to ask your supervisor for help.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [boss, manager, job coach, question, stuck]
    person: kai
    picture:
      - bust-raise-hand 28 72 56 outfit=apron face=talk
      - bust-hold 74 72 56 partner outfit=badge
      - checklist 0 -2 24 held
      - question 50 20 34
    steps:
      - text: Stop what you are doing.
        picture:
          - emoji:stop-sign 50 50 92
          - hand-open 50 48 54
      - text: Go to your supervisor.
        picture:
          - figure-walk 26 54 90 outfit=apron
          - figure-stand 80 52 92 partner outfit=badge
          - arrow-right 55 50 22
      - text: Say, "Excuse me. I need help."
        picture:
          - bust 25 71 58 face=talk outfit=apron
          - bust 76 71 58 partner outfit=badge
          - speech-bubble 52 23 44
          - question 0 0 26 held
      - text: Show the problem.
        picture:
          - bust-point 32 68 64 outfit=apron face=neutral
          - puddle 76 84 44
          - bucket 80 64 32 rotate=-80 color=red
          - question 76 26 26
      - text: Listen to the answer.
        picture:
          - bust-listen 28 70 60 outfit=apron
          - bust 77 70 60 partner outfit=badge face=talk
          - speech-lines 58 20 36 flip

  - key: use-work-locker
    title: Use your work locker
    spoken_text: Time to put your things in your locker.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [locker room, belongings, padlock, store things]
    person: mei
    picture:
      - staff-locker-open 68 52 74
      - coat 0 0 34 held color=red
      - figure-hold 22 54 88 outfit=badge
      - emoji:backpack 5 8 26 held
    steps:
      - text: Find your locker.
        picture:
          - staff-locker 20 52 58
          - staff-locker 80 52 58
          - staff-locker 50 50 84
          - hand-press 70 72 38
      - text: Open the lock.
        picture:
          - staff-locker 34 50 90
          - emoji:unlocked 72 58 48
      - text: Put your coat and bag inside.
        picture:
          - staff-locker-open 60 50 88
          - coat 0 -2 40 held color=red
          - emoji:backpack 20 76 36
          - arrow-right 14 44 22
      - text: Close the door.
        picture:
          - staff-locker 40 50 92
          - hand-flat 50 62 40
          - arrow-left 82 48 28
      - text: Lock your locker.
        picture:
          - staff-locker 34 50 90
          - emoji:locked 70 62 48
          - check 80 20 26

  - key: call-in-sick
    title: Call in sick
    spoken_text: Call work to say that you are sick.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [sick day, call out, absent, ill, stay home]
    person: ben
    picture:
      - bust-hand-at-ear 40 58 84 outfit=pajamas face=sad
      - smartphone -2 -2 30 held
      - speech-bubble 78 21 40
      - emoji:face-with-thermometer 0 0 26 held
    steps:
      - text: Get your phone before your shift starts.
        picture:
          - hand-hold 60 64 48
          - smartphone -16 -6 70 held
          - wall-clock 80 20 34
      - text: Call your supervisor.
        picture:
          - smartphone-call 42 48 90 partner
          - hand-press 62 80 36
      - text: Say, "I am sick. I cannot work today."
        picture:
          - bust-hand-at-ear 38 60 80 outfit=pajamas face=talk
          - smartphone -2 -2 28 held
          - speech-bubble 78 21 40
          - emoji:thermometer 0 0 26 held
      - text: Hang up the phone.
        picture:
          - smartphone-hang-up 42 48 90 partner
          - hand-press 62 80 36
      - text: Stay home and rest.
        picture:
          - figure-in-bed 50 52 96 face=calm outfit=pajamas

  - key: join-a-team-meeting
    title: Join a team meeting
    spoken_text: Time for the team meeting.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [staff meeting, huddle, coworkers, conference]
    person: priya
    picture:
      - meeting-screen 50 18 44
      - bust 26 52 42 outfit=badge
      - bust 74 52 42 partner outfit=badge face=talk
      - meeting-table-front 50 72 96
    steps:
      - text: Bring a notebook and a pen.
        picture:
          - emoji:spiral-notepad 40 50 74
          - emoji:pen 74 60 44
      - text: Sit down at the table.
        picture:
          - figure-sit-at-table 50 50 96 outfit=badge
          - arrow-down 62 26 28
      - text: Listen to the person who is talking.
        picture:
          - bust-listen 28 70 60 outfit=badge
          - bust 77 70 60 partner outfit=badge face=talk
          - speech-lines 58 20 36 flip
      - text: Raise your hand to speak.
        picture:
          - bust-raise-hand 48 52 96 outfit=badge
      - text: Write down your tasks.
        picture:
          - checklist 40 52 86
          - hand-pinch 78 44 36
          - emoji:pencil -3 4 40 held

  - key: report-an-injury
    title: Report an injury
    spoken_text: Tell your supervisor right away if you get hurt.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [hurt at work, accident, first aid, incident report, cut]
    person: emma
    picture:
      - bust 24 71 58 face=pain
      - bust 78 73 54 partner outfit=badge face=neutral
      - speech-bubble 54 26 50
      - hand-with-cut 0 0 34 held
    steps:
      - text: Stop working.
        picture:
          - emoji:stop-sign 50 50 92
          - hand-open 50 48 54
      - text: Call out for your supervisor.
        picture:
          - bust-raise-hand 34 66 68 face=open
          - figure-walk 80 60 72 flip partner outfit=badge
          - emoji:red-exclamation-mark 14 18 26
      - text: Show where it hurts.
        picture:
          - hand-with-cut 42 48 88
          - hand-press 76 76 40
      - text: Get first aid.
        picture:
          - workplace-first-aid-kit 42 44 78
          - emoji:adhesive-bandage 76 76 40
      - text: Help fill in the report.
        picture:
          - paper 40 52 90
          - emoji:adhesive-bandage 32 26 24
          - hand-pinch 78 48 36
          - emoji:pencil -3 4 40 held

  - key: check-work
    title: Check your work
    spoken_text: Time to check your work.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [quality check, review, double check, inspect, finished]
    person: walter
    picture:
      - checklist 40 48 84
      - emoji:magnifying-glass-tilted-left 70 66 54
    steps:
      - text: Look at your job list.
        picture:
          - bust-hold 50 50 100 outfit=badge face=down
          - checklist 0 -2 42 held
      - text: Look closely at what you did.
        picture:
          - store-shelf-gap 68 38 58
          - bust 26 70 60 outfit=badge face=look
          - emoji:magnifying-glass-tilted-left 78 52 38
      - text: Fix anything you missed.
        picture:
          - store-shelf-gap 44 50 86
          - hand-hold 72 53 36
          - can -9 -2 24 held color=red
      - text: Check off each finished job.
        picture:
          - checklist 40 52 86
          - hand-pinch 78 44 36
          - emoji:pencil -3 4 40 held
      - text: Tell your supervisor you are done.
        picture:
          - bust 25 71 58 face=talk
          - bust 76 71 58 partner outfit=badge
          - speech-bubble 52 23 44
          - check 0 0 26 held

  - key: put-away-tools
    title: Put away your tools
    spoken_text: Time to put away your tools.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [clean up, toolbox, equipment, tidy work area]
    person: marcus
    picture:
      - work-toolbox-open 46 64 72
      - hand-hold 60 20 34
      - work-hammer -2 12 52 held rotate=180
      - arrow-down 16 22 28
    steps:
      - text: Pick up your tools by the handles.
        picture:
          - hand-hold 66 68 48
          - work-hammer -2 -18 80 held
      - text: Wipe each tool clean.
        picture:
          - emoji:wrench 42 48 76
          - hand-flat 58 66 42
          - cloth 0 -2 38 held
          - sparkle 20 20 28
      - text: Put each tool in its place.
        picture:
          - work-toolbox-open 50 58 84
          - work-hammer -12 -8 50 held rotate=-15
          - emoji:screwdriver 14 -8 38 held
          - arrow-down 86 18 26
      - text: Put the toolbox on the shelf.
        picture:
          - shelf 58 52 80
          - emoji:toolbox 58 49 32
          - arrow-right 16 50 26

  - key: fill-in-time-sheet
    title: Fill in your time sheet
    spoken_text: Time to fill in your time sheet.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [timesheet, time card, log hours, payroll]
    person: anna
    picture:
      - time-sheet 36 54 82
      - wall-clock 80 20 34
      - hand-pinch 80 58 36
      - emoji:pencil -3 4 40 held
    steps:
      - text: Write today's date.
        picture:
          - calendar-day 30 28 52
          - paper 50 70 54
          - hand-pinch 80 56 36
          - emoji:pencil -3 4 40 held
      - text: Write the time you started.
        picture:
          - time-sheet 38 50 90
          - highlight-ring 21 46 30
          - hand-pinch 78 32 36
          - emoji:pencil -3 4 40 held
      - text: Write the time you finished.
        picture:
          - time-sheet 38 50 90
          - highlight-ring 21 68 30
          - hand-pinch 78 53 36
          - emoji:pencil -3 4 40 held
      - text: Sign your name.
        picture:
          - signature-line 42 60 80
          - hand-pinch 81 46 36
          - emoji:pencil -3 4 40 held
      - text: Give the sheet to your supervisor.
        picture:
          - figure-hold 76 50 98 flip partner outfit=badge
          - figure-hold 26 50 98
          - time-sheet 16 -6 38 held

  - key: silence-phone
    title: Silence your phone
    spoken_text: Time to silence your phone.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [mute, ringer off, do not disturb, vibrate, cell phone]
    person: kai
    picture:
      - bust-quiet 32 64 72
      - smartphone 76 44 72
      - phone-silent-icon 0 0 30 held
    steps:
      - text: Take out your phone.
        picture:
          - hand-hold 66 60 54
          - smartphone -18 -8 80 held
      - text: Turn the sound off.
        picture:
          - smartphone 42 48 90
          - volume-low 0 0 38 held
          - hand-press 56 76 40
      - text: Check that the sound is off.
        picture:
          - smartphone 46 50 94
          - phone-silent-icon 0 0 40 held
          - check 80 22 28
      - text: Put your phone away.
        picture:
          - backpack-open 46 62 72 color=red
          - smartphone 0 -12 44 held
          - arrow-down 84 26 30

  - key: take-off-used-gloves
    title: Take off used gloves
    spoken_text: Time to take off your used gloves.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [remove gloves, disposable gloves, dirty gloves, PPE]
    person: priya
    picture:
      - hand-open 22 40 50
      - trash-can 68 76 44
      - used-glove 68 32 46
      - arrow-curved 42 13 24
    steps:
      - text: Pinch the outside of one glove at the wrist.
        picture:
          - hand-open 38 48 84 gloves=blue
          - hand-pinch 68 74 50 gloves=blue
      - text: Peel that glove off, inside out.
        picture:
          - used-glove-half-off 38 54 84
          - hand-pinch 74 56 44 gloves=blue
          - arrow-curved 76 24 30 flip rotate=60
      - text: Hold it in your gloved hand.
        picture:
          - hand-palm-up 54 62 84 gloves=blue
          - used-glove-ball 0 -16 46 held
      - text: Slide a bare finger under the other cuff.
        picture:
          - hand-open 38 44 80 gloves=blue
          - hand-press 62 78 42 rotate=-20
      - text: Peel that glove off over the first one.
        picture:
          - used-glove-half-off 62 54 84 flip
          - hand-pinch 26 56 44 flip
          - used-glove-ball 62 40 26 color=denim
          - arrow-up 22 22 28
      - text: Throw the gloves in the trash.
        picture:
          - trash-can 46 70 56
          - used-glove 46 26 46
          - arrow-down 82 40 30
      - text: Wash your hands.
        picture:
          - faucet-running 49 35 68
          - hands-rub 50 67 64
          - suds 76 52 26
