name: Leisure
position: 120
tile: orange
synonyms: [fun, hobbies]
tasks:
  - key: listen-to-music
    title: Listen to music
    spoken_text: Time to listen to music.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [songs, headphones, playlist, radio]
    person: marcus
    picture:
      - bust 46 52 96 face=calm
      - headphones 0 -8 60 held
      - music-notes 86 22 26
      - music-notes 11 44 18
    steps:
      - text: Choose your music.
        picture:
          - smartphone-music 40 50 94
          - hand-press 68 56 50
      - text: Set the volume low.
        picture:
          - volume-low 50 46 90
          - arrow-left 76 58 24
      - text: Put on your headphones.
        picture:
          - bust-hands-on-ears 50 52 96
          - headphones 0 -8 60 held
      - text: Press play.
        picture:
          - smartphone-music 40 46 90
          - hand-press 62 78 42 rotate=-20
      - text: Sit back and listen.
        picture:
          - figure-sit 42 50 100 face=calm
          - headphones 30 24 29
          - music-notes 74 28 38

  - key: paint
    title: Paint
    spoken_text: Time to paint a picture.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [art, painting, brush, colors, craft]
    person: priya
    picture:
      - easel 72 62 66
      - figure-reach 29 52 92 outfit=apron
      - emoji:paintbrush 8 3 22 held rotate=245
    steps:
      - text: Put on an apron.
        picture:
          - bust 50 50 100 outfit=apron
          - arrow-down 88 50 24
      - text: Set out your paper, paint, and brush.
        picture:
          - easel-blank 38 42 78
          - paint-palette 72 78 46
          - emoji:paintbrush 84 36 32
      - text: Dip the brush in the paint.
        picture:
          - paint-palette 40 68 72
          - hand-pinch 78 22 42
          - emoji:paintbrush -8 8 52 held
      - text: Paint your picture.
        picture:
          - easel 42 52 92
          - hand-pinch 81 26 36
          - emoji:paintbrush -7 7 40 held
      - text: Rinse the brush in water.
        picture:
          - glass-of-water 42 68 60
          - emoji:paintbrush 52 44 66 rotate=-25
          - arrow-circular 82 76 26

  - key: do-a-puzzle
    title: Do a puzzle
    spoken_text: Time to do a puzzle.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [jigsaw, pieces, game]
    person: walter
    picture:
      - puzzle-unfinished 40 40 80
      - hand-pinch 77 82 40 rotate=20
      - puzzle-piece -6 -6 36 held rotate=-10
    steps:
      - text: Spread the pieces on the table.
        picture:
          - table-top 50 46 98
          - puzzle-pieces 50 41 64
      - text: Find a piece that fits.
        picture:
          - bust-show 36 58 80 face=look
          - puzzle-piece 4 -14 32 held
          - puzzle-unfinished 82 18 34
      - text: Press the piece into place.
        picture:
          - puzzle 42 42 84
          - hand-press 76 76 48
      - text: Put the pieces in the box when you finish.
        picture:
          - box-open 50 64 72
          - puzzle-pieces 0 -12 58 held
          - arrow-down 50 14 24

  - key: read-a-book
    title: Read a book
    spoken_text: Time to enjoy a book.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [reading, story, novel, pages, library]
    person: nia
    picture:
      - bust-hold-wide 50 50 100 face=down
      - book-held-open 0 -2 56 held
    steps:
      - text: Choose a book.
        picture:
          - emoji:books 40 44 76
          - hand-press 72 72 48
      - text: Sit in a place with good light.
        picture:
          - curtains-open 72 32 54
          - figure-sit 38 52 94
          - book-held-open 4 -6 26 held
      - text: Look at the words and pictures.
        picture:
          - bust-at-table 50 50 100 face=down
          - emoji:open-book 0 -3 46 held
      - text: Turn the page.
        picture:
          - book-turning-page 44 60 82
          - hand-pinch 82 32 34
          - arrow-curved 42 18 30 flip
      - text: Put in a bookmark when you finish.
        picture:
          - book-with-bookmark 40 56 84
          - hand-pinch 68 20 42
          - arrow-down 84 56 26

  - key: watch-tv
    title: Watch TV
    spoken_text: Time to watch TV.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [television, show, movie, remote, channel]
    person: walter
    picture:
      - table 70 80 50
      - tv-on 68 50 60
      - figure-sit 30 56 86
      - tv-remote 2 -2 16 held rotate=60
    steps:
      - text: Get the remote.
        picture:
          - hand-hold 64 68 54
          - tv-remote -10 -16 86 held
      - text: Press the power button.
        picture:
          - tv-off 70 28 54
          - tv-remote 24 60 76
          - hand-press 46 52 48
      - text: Choose your show.
        picture:
          - tv-on 44 36 82
          - hand-hold 78 80 36
          - tv-remote -6 -10 46 held rotate=-25
      - text: Sit down and watch.
        picture:
          - tv-on 70 34 56
          - figure-sit 32 54 90
          - gaze-line 38 32 14
      - text: Turn off the TV when you finish.
        picture:
          - tv-off 44 36 82
          - hand-hold 78 80 36
          - tv-remote -6 -10 46 held rotate=-25
          - appliance-power-button 40 34 28

  - key: go-for-a-walk
    title: Go for a walk
    spoken_text: Time to go for a walk.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [stroll, exercise, outside, park, fresh air]
    person: grace
    picture:
      - park-path 50 50 100
      - figure-walk 42 52 82
    steps:
      - text: Put on your walking shoes.
        picture:
          - foot-shoe 48 52 88
          - arrow-down 82 24 28
      - text: Tell someone where you are going.
        picture:
          - bust 24 69 62 face=talk
          - bust 77 69 62 partner
          - speech-bubble 52 22 44
          - park-path 0 -1 27 held
      - text: Take your phone and keys.
        picture:
          - smartphone 28 50 80
          - key-bunch 74 52 58
      - text: Stay on the sidewalk or path.
        picture:
          - sidewalk 50 52 100
          - figure-walk 42 48 86
          - arrow-right 78 62 28
      - text: Look both ways before you cross a street.
        picture:
          - street-crossing 50 50 100
          - passenger-car-front 52 46 40 color=red
          - figure-stand 15 48 74 face=look
          - arrow-both 54 16 36
      - text: Walk back home.
        picture:
          - emoji:house 70 56 58
          - figure-walk 22 58 78
          - arrow-right 52 90 20

  - key: play-cards
    title: Play cards
    spoken_text: Time to play cards.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [card game, deck, rummy, go fish, solitaire]
    person: omar
    picture:
      - bust-show 32 62 76
      - playing-cards-fan 12 -16 52 held rotate=15
    steps:
      - text: Shuffle the cards.
        picture:
          - hands-hold 50 58 84
          - playing-card-deck -12 0 52 held rotate=-18
          - playing-card-deck 12 0 52 held rotate=18
          - arrow-both 50 14 36
      - text: Deal the cards to each player.
        picture:
          - playing-card-deck 20 72 44
          - playing-card-deck 78 74 44
          - hand-give 68 28 46
          - playing-card-deck -12 0 42 held rotate=-70
      - text: Hold your cards so only you can see them.
        picture:
          - playing-cards-fan 50 40 86
          - hand-grip 50 73 46
      - text: Play a card on your turn.
        picture:
          - table-top 50 66 84
          - hand-give 72 40 48
          - playing-card -14 2 50 held rotate=-20
          - arrow-down 16 26 26
      - text: Put the cards away when you finish.
        picture:
          - box-open 50 68 64
          - playing-cards-fan 0 -10 48 held
          - arrow-down 50 14 24

  - key: play-a-board-game
    title: Play a board game
    spoken_text: Time to play a board game.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [dice, game night, tabletop, take turns]
    person: zoe
    picture:
      - game-board-in-play 48 60 92
      - hand-pinch 68 16 40
      - game-pawn -2 10 32 held color=orange
    steps:
      - text: Open the board on the table.
        picture:
          - table-top 50 58 98
          - game-board 50 42 62
      - text: Choose your game piece.
        picture:
          - game-pawn 18 72 40 color=red
          - game-pawn 44 72 40 color=green
          - hand-pinch 78 26 40
          - game-pawn -2 12 46 held
      - text: Roll the dice on your turn.
        picture:
          - hand-palm-up 70 24 54 rotate=-15
          - emoji:game-die 36 66 56
          - arrow-curved 24 22 28 flip
      - text: Move your piece.
        picture:
          - game-board 46 64 84
          - hand-pinch 66 20 42
          - game-pawn -2 11 36 held color=purple
          - arrow-curved 24 20 28
      - text: Wait while the others take a turn.
        picture:
          - game-board-in-play 50 24 54
          - bust 22 73 54 face=look
          - bust-show 68 72 56 partner
          - emoji:game-die 1 -8 20 held

  - key: play-a-video-game
    title: Play a video game
    spoken_text: Time to play a video game.
    age: [child, teen, adult]
    setting: home
    synonyms: [gaming, console, controller, screen time]
    person: kai
    picture:
      - tv-video-game 74 22 50
      - bust-hold-wide 36 62 76 face=grin
      - emoji:video-game 0 -2 42 held
    steps:
      - text: Set a timer for your game time.
        picture:
          - timer 40 44 74
          - emoji:video-game 76 78 42
      - text: Turn on the game.
        picture:
          - tv-video-game 48 38 86
          - start-button 48 80 26
          - hand-press 68 84 32 rotate=-30
      - text: Play with the controller.
        picture:
          - tv-video-game 50 24 52
          - hands-hold 50 66 66
          - emoji:video-game 0 2 56 held
      - text: Stop when the timer rings.
        picture:
          - tv-off 34 66 62
          - timer 66 28 46
          - sound-waves 90 24 18
      - text: Put the controller away.
        picture:
          - drawer-open 50 66 66
          - emoji:video-game 44 28 46
          - arrow-down 82 26 26

  - key: build-with-blocks
    title: Build with blocks
    spoken_text: Time to build with blocks.
    age: [child]
    setting: home
    synonyms: [bricks, Lego, tower, toys, stack]
    person: leo
    picture:
      - building-block-tower 72 68 58
      - figure-kneel 34 53 92
      - building-block 3 -4 16 held color=purple
    steps:
      - text: Take out the blocks.
        picture:
          - box-open 46 68 62
          - building-block-pile 0 -14 60 held
          - arrow-up 86 28 28
      - text: Put some blocks in a row.
        picture:
          - building-block-row 50 36 100
          - hand-pinch 74 26 44
          - building-block -10 4 30 held color=yellow
      - text: Stack more blocks on top.
        picture:
          - building-block-tower 42 60 78
          - hand-pinch 70 18 40
          - building-block -12 2 24 held color=purple
          - arrow-down 14 26 24
      - text: Put the blocks back in the box.
        picture:
          - box-open 50 68 62
          - building-block-pile 0 -4 48 held
          - arrow-down 50 18 30

  - key: go-swimming
    title: Go swimming
    spoken_text: Time to go swimming.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [pool, swim, swimsuit, water, exercise]
    person: marcus
    picture:
      - figure-swim 50 46 100
    steps:
      - text: Put on your swimsuit.
        picture:
          - emoji:shorts 28 58 52
          - emoji:one-piece-swimsuit 74 48 64
      - text: Check that a lifeguard is watching.
        picture:
          - pool-water 72 72 52
          - lifeguard-chair 34 50 98
          - figure-seated 36 33 60 partner outfit=vest
          - check 80 26 28
      - text: Climb in slowly at the shallow end.
        picture:
          - pool-ladder 68 52 66
          - figure-hold 44 50 92
          - pool-water 50 50 100
          - arrow-down 14 34 26
      - text: Swim where the lifeguard can see you.
        picture:
          - figure-swim 46 52 90
          - arrow-right 82 24 28
      - text: Dry off with your towel.
        picture:
          - bust-hand-at-chest 46 52 96 outfit=bare
          - hand-towel -8 -3 46 held
          - drops 84 24 26

  - key: go-bowling
    title: Go bowling
    spoken_text: Time to go bowling.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [bowling alley, pins, ball, lane, sport]
    person: sam
    picture:
      - figure-bowl 46 53 88
      - bowling-ball 60 83 22
      - bowling-pins 79 40 40
    steps:
      - text: Put on bowling shoes.
        picture:
          - foot-shoe 42 56 80 color=red
          - bowling-pins 80 24 38
      - text: Pick up your ball with both hands.
        picture:
          - hands-hold 50 54 92
          - bowling-ball 0 -2 64 held
      - text: Put your fingers in the holes.
        picture:
          - bowling-ball 42 54 80
          - hand-press 64 72 50
      - text: Roll the ball from behind the line.
        picture:
          - bowling-lane 50 50 98
          - bowling-ball 50 80 30
          - arrow-up 50 53 22
      - text: Sit down until your next turn.
        picture:
          - figure-sit 34 52 94
          - bowling-pins 78 76 40
          - timer 78 26 34

  - key: dance
    title: Dance
    spoken_text: Time to dance.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [dancing, music, move, exercise, party]
    person: priya
    picture:
      - figure-dance 50 51 96 face=grin
      - music-notes 86 42 24
      - music-notes 14 16 22
    steps:
      - text: Find a clear space on the floor.
        picture:
          - floor 50 50 98
          - figure-stand 50 48 84
          - arrow-left 20 66 24
          - arrow-right 80 66 24
      - text: Turn on your music.
        picture:
          - smartphone-music 38 46 90
          - hand-press 60 78 42 rotate=-20
          - music-notes 82 24 28
      - text: Step from side to side.
        picture:
          - figure-side-step 50 50 96
          - arrow-left 15 72 24
          - arrow-right 85 72 24
      - text: Move your arms to the music.
        picture:
          - bust-arms-up 50 62 76 face=grin
          - music-notes 50 13 22
      - text: Rest and drink some water.
        picture:
          - bust-drink 50 50 100 face=calm

  - key: take-a-photo
    title: Take a photo
    spoken_text: Time to take a photo.
    age: [child, teen, adult, older_adult]
    setting: home
    synonyms: [camera, picture, photography, snapshot]
    person: emma
    picture:
      - bust-hold-wide 50 50 100 face=grin
      - emoji:camera-with-flash 0 -9 60 held
    steps:
      - text: Open the camera on your phone.
        picture:
          - smartphone 40 50 96
          - emoji:camera 0 -8 36 held
          - hand-press 66 72 48
      - text: Ask first before you take a photo of someone.
        picture:
          - bust 24 69 62 face=talk
          - bust-thumbs-up 72 71 58 partner
          - question-bubble 50 22 42
          - emoji:camera 0 -3 27 held
      - text: Point the camera and hold it still.
        picture:
          - emoji:tulip 18 60 44
          - hand-hold 78 62 42
          - smartphone-camera -14 -10 76 held
      - text: Press the round button.
        picture:
          - smartphone-camera 40 45 88
          - hand-press 62 82 42 rotate=-20
