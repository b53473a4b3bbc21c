<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kerbline</title>
    <style>
      @font-face {
        font-family: Feather;
        src: url("@react-native-vector-icons/feather/fonts/Feather.ttf");
      }
    </style>
  </head>
  <body style="margin: 0; overflow: hidden">
    <div id="root" style="display: flex; height: 100vh"></div>
    <script type="module" src="../../../dev/index.ts"></script>
  </body>
</html>
