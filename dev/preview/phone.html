<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Steplark</title>
    <link rel="icon" href="data:," />
    <style>
      @import './phone/phone.css';
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
