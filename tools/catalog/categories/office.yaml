name: Office
position: 180
tile: blue
tasks:
  - key: shred-paper
    title: Shred paper
    spoken_text: Time to shred the paper.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [shredder, shredding, destroy documents, confidential]
    person: ben
    picture:
      - paper-shredder-running 68 60 74
      - figure-reach 31 54 88 outfit=badge
    steps:
      - text: Get the papers to shred.
        picture:
          - hand-give 74 62 46
          - paper-pile -20 -10 76 held
      - text: Take off the paper clips.
        picture:
          - paper 38 62 70
          - hand-pinch 50 20 40
          - office-paper-clip -6 8 44 held
          - arrow-up 84 32 28
      - text: Keep fingers, hair and clothes away from the slot.
        picture:
          - paper-shredder 50 54 66
          - hand-point 48 28 36 rotate=180
          - prohibited 50 50 98
      - text: Put a few pages in the slot.
        picture:
          - paper-shredder 44 56 82
          - paper 0 -4 50 held
          - arrow-down 84 26 32
      - text: Turn off the shredder.
        picture:
          - paper-shredder 42 40 86
          - hand-press 79 51 40
          - appliance-power-button 82 17 28

  - key: make-copies
    title: Make copies
    spoken_text: Time to make copies.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [copier, photocopy, copy machine, duplicate]
    person: nia
    picture:
      - copier-printing 37 62 70
      - figure-hold 74 52 94 flip outfit=badge
    steps:
      - text: Lift the lid.
        picture:
          - copier-open 44 52 88
          - arrow-up 88 22 28
      - text: Put the page face down on the glass.
        picture:
          - copier-open 42 54 88
          - hand-give 72 34 36
          - paper-face-down -20 0 48 held
      - text: Close the lid.
        picture:
          - copier 50 58 80
          - arrow-down 50 16 26
      - text: Choose the number of copies.
        picture:
          - paper 22 30 44
          - paper 50 30 44
          - emoji:keycap-2 46 70 40
          - hand-press 74 80 36
      - text: Press the start button.
        picture:
          - copier 34 46 72
          - start-button 74 40 36
          - hand-press 82 64 32
      - text: Take your copies and the original.
        picture:
          - copier-printing 62 48 80
          - hand-give 20 60 36 flip
          - arrow-left 20 28 26

  - key: scan-documents
    title: Scan documents
    spoken_text: Time to scan the documents.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [scanner, scanning, digitize, paperwork]
    person: omar
    picture:
      - document-scanner-loaded 29 68 56
      - computer 72 36 52
      - paper 0 0 24 held
      - arrow-right 28 22 28 rotate=-20
    steps:
      - text: Take off the paper clips.
        picture:
          - paper 38 62 70
          - hand-pinch 50 20 40
          - office-paper-clip -6 8 44 held
          - arrow-up 84 32 28
      - text: Put the pages in the scanner.
        picture:
          - document-scanner 44 58 80
          - paper 0 -10 52 held
          - arrow-down 84 26 32
      - text: Press the scan button.
        picture:
          - document-scanner-loaded 42 44 80
          - hand-press 78 67 40
      - text: Check the pages on the screen.
        picture:
          - computer 48 52 90
          - paper 0 0 42 held
          - check 82 20 28
      - text: Put the pages back in the folder.
        picture:
          - paper 44 36 58
          - folder 44 68 68 color=yellow
          - arrow-down 86 30 28

  - key: sort-mail
    title: Sort mail
    spoken_text: Time to sort the mail.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [mailroom, letters, mail slots, mailboxes]
    person: grace
    picture:
      - mail-slots 66 40 64
      - figure-reach 31 54 88 outfit=badge
      - envelope 7 -1 24 held
    steps:
      - text: Get the pile of mail.
        picture:
          - hands-hold 50 58 80
          - mail-bundle 0 -6 72 held
      - text: Look at the name on one letter.
        picture:
          - mail-envelope 48 42 90
          - hand-press 68 60 44
      - text: Find the slot with the same name.
        picture:
          - mail-slots 48 50 88
          - highlight-ring 74 51 40
      - text: Put the letter in the slot.
        picture:
          - mail-slots 40 48 76
          - hand-give 82 52 32
          - mail-envelope -10 -4 32 held
          - arrow-left 84 76 24

  - key: deliver-mail
    title: Deliver mail
    spoken_text: Time to deliver the mail.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [mail cart, mail run, letters, hand out mail]
    person: marcus
    picture:
      - mail-cart 70 68 56
      - figure-push 40 55 86 outfit=badge
    steps:
      - text: Put the mail in the cart.
        picture:
          - mail-cart 50 64 68
          - mail-envelope 30 18 36
          - arrow-curved 66 18 28
      - text: Look at the name on the letter.
        picture:
          - mail-envelope 48 42 90
          - hand-press 68 60 44
      - text: Push the cart to that desk.
        picture:
          - desk 78 36 42
          - mail-cart 58 74 46
          - figure-push 33 62 72 outfit=badge
          - arrow-right 50 20 22
      - text: Put the letter in the tray.
        picture:
          - mail-inbox 50 62 88
          - mail-envelope 0 -6 58 held
          - arrow-down 50 18 28

  - key: stuff-envelopes
    title: Stuff envelopes
    spoken_text: Time to stuff the envelopes.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [mailing, fold letters, seal envelopes, bulk mail]
    person: walter
    picture:
      - mail-envelope-open 44 58 80
      - paper 0 -10 56 held
      - hand-pinch 76 20 38
    steps:
      - text: Fold the letter in thirds.
        picture:
          - letter-trifold 42 54 80
          - arrow-curved 80 26 32
      - text: Slide the letter into the envelope.
        picture:
          - mail-envelope-open 44 56 82
          - letter-trifold 0 -4 54 held
          - arrow-down 86 24 30
      - text: Press the flap closed.
        picture:
          - mail-envelope-sealed 48 40 88
          - hand-press 66 64 48
      - text: Put a stamp in the corner.
        picture:
          - mail-envelope-unstamped 40 60 76
          - hand-pinch 81 40 34
          - mail-stamp -5 7 26 held
      - text: Put the envelope in the mail tray.
        picture:
          - mail-inbox 50 62 88
          - mail-bundle 0 -8 60 held
          - arrow-down 50 14 24

  - key: file-papers
    title: File papers
    spoken_text: Time to file the papers.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [filing, file cabinet, folders, alphabetize]
    person: mei
    picture:
      - filing-cabinet-open 70 64 66
      - figure-reach 31 54 88 outfit=badge
      - folder 10 -6 28 held color=yellow
    steps:
      - text: Look at the first letter of the name.
        picture:
          - paper-lettered 50 52 92
          - highlight-ring 42 32 38
      - text: Open the file drawer.
        picture:
          - filing-cabinet-open 42 50 90
          - arrow-down 88 62 28
      - text: Find the folder with the same letter.
        picture:
          - file-folders 52 46 86
          - hand-press 32 62 44 flip
      - text: Put the paper in the folder.
        picture:
          - paper-lettered 44 34 60
          - folder 44 68 68 color=yellow
          - arrow-down 86 30 28
      - text: Close the drawer with the handle.
        picture:
          - filing-cabinet 42 50 92
          - hand-grip 42 58 34
          - check 82 22 28

  - key: staple-packets
    title: Staple packets
    spoken_text: Time to staple the packets.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [stapler, stapling, collate, handouts]
    person: emma
    picture:
      - paper-packet 38 46 82
      - office-stapler 66 72 62
    steps:
      - text: Take one page from each pile.
        picture:
          - paper-pile 26 74 46
          - paper-pile 74 74 46
          - hand-pinch 70 24 40
          - paper -14 6 48 held
      - text: Line up the edges.
        picture:
          - hands-hold 50 62 74
          - paper 0 -12 72 held
          - arrow-right 13 36 22
          - arrow-left 87 36 22
      - text: Keep your fingers out of the stapler.
        picture:
          - office-stapler 73 47 56
          - hand-press 27 54 36 flip rotate=30
          - prohibited 26 54 50
      - text: Press the stapler down on the corner.
        picture:
          - paper-pile 30 74 56
          - office-stapler 62 68 68
          - hand-give 60 47 44 rotate=12
          - arrow-down 54 20 28
      - text: Put the packet on the finished pile.
        picture:
          - paper-pile 46 76 64
          - paper-packet 46 32 56
          - arrow-down 84 44 30

  - key: load-printer-paper
    title: Load printer paper
    spoken_text: Time to put paper in the printer.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [refill printer, paper tray, out of paper, copy paper]
    person: sam
    picture:
      - printer-tray-empty 40 42 76
      - hand-give 80 76 36
      - printer-paper -20 -4 50 held
    steps:
      - text: Pull out the paper tray.
        picture:
          - printer-tray-empty 42 48 80
          - arrow-down 89 72 26
      - text: Get a stack of blank paper.
        picture:
          - hand-give 76 60 44
          - printer-paper -24 -8 76 held
      - text: Lay the paper flat in the tray.
        picture:
          - printer-tray-full 46 48 86
          - hand-give 78 68 36
      - text: Push the tray closed.
        picture:
          - printer-tray-closed 46 42 86
          - hand-flat 46 72 44
          - arrow-up 80 78 28

  - key: enter-data
    title: Enter data
    spoken_text: Time to enter the data.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [data entry, typing, spreadsheet, computer work]
    person: priya
    picture:
      - figure-sit-at-table 48 50 96 outfit=badge
      - computer 0 -22 50 held
      - spreadsheet 69 29 34
    steps:
      - text: Open the form on the computer.
        picture:
          - computer 44 48 86
          - spreadsheet 0 0 60 held
          - emoji:computer-mouse 86 80 24
      - text: Look at one line on the paper.
        picture:
          - paper 68 44 72
          - bust 24 70 60 face=look
          - gaze-line 38 36 20 rotate=-15
      - text: Type that line.
        picture:
          - office-keyboard 50 38 94
          - hand-flat 30 66 48 rotate=12 flip
          - hand-flat 70 66 48 rotate=-12
      - text: Check that the screen matches the paper.
        picture:
          - paper 20 62 46
          - computer 66 60 62
          - spreadsheet 0 0 42 held
          - check 36 22 30
      - text: Save your work.
        picture:
          - computer 48 50 90
          - emoji:floppy-disk 0 0 38 held
          - check 82 20 28

  - key: answer-the-phone
    title: Answer the phone
    spoken_text: The phone is ringing. Time to answer it.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [reception, front desk, take a message, phone call]
    person: sam
    picture:
      - bust-hand-at-ear 38 60 80 outfit=badge face=talk
      - desk-phone-handset -2 -2 40 held rotate=100
      - desk-phone-base 79 82 40
    steps:
      - text: Pick up the phone.
        picture:
          - desk-phone-base 44 68 70
          - desk-phone-handset 44 26 66 rotate=-10
          - arrow-up 87 44 30
      - text: Say hello and your name.
        picture:
          - bust-hand-at-ear 38 61 78 outfit=badge face=talk
          - desk-phone-handset -2 -2 40 held rotate=100
          - speech-bubble 79 21 38
          - badge 0 0 22 held
      - text: Listen to the caller.
        picture:
          - bust-hand-at-ear 42 54 92 outfit=badge face=neutral
          - desk-phone-handset -2 -2 46 held rotate=100
          - sound-waves 87 40 22 flip
      - text: Write down their name and number.
        picture:
          - desk-phone 20 20 36
          - paper 48 64 66
          - hand-pinch 80 50 36
          - emoji:pencil -3 4 40 held
      - text: Say goodbye.
        picture:
          - bust-hand-at-ear 38 61 78 outfit=badge face=grin
          - desk-phone-handset -2 -2 40 held rotate=100
          - speech-lines 79 21 38
      - text: Hang up the phone.
        picture:
          - desk-phone 50 62 82
          - arrow-down 50 18 28

  - key: set-up-a-meeting-room
    title: Set up a meeting room
    spoken_text: Time to set up the meeting room.
    age: [teen, adult, older_adult]
    setting: work
    synonyms: [conference room, arrange chairs, boardroom, prepare meeting]
    person: kai
    picture:
      - meeting-screen 50 20 50
      - meeting-table-set 50 61 84
    steps:
      - text: Turn on the lights.
        picture:
          - light-switch 34 56 68
          - hand-press 52 68 44
          - emoji:light-bulb 78 24 40
      - text: Wipe the table.
        picture:
          - table-top 50 50 98
          - hand-flat 52 56 42
          - cloth 0 -2 38 held color=green
          - arrow-both 50 14 40
      - text: Put the chairs around the table.
        picture:
          - meeting-table 66 66 62
          - office-chair 22 64 50
          - arrow-curved 44 26 34
      - text: Put papers at each seat.
        picture:
          - meeting-table-papers 48 60 84
          - hand-pinch 76 18 36
          - paper -10 4 32 held
      - text: Set out the water.
        picture:
          - meeting-table-set 46 62 80
          - hand-hold 80 22 34
          - glass-of-water -11 -1 36 held
