<!doctype html>
<html lang="en" style="background: #000">
  <head>
    <meta charset="utf-8" />
    <title>Output</title>
  </head>
  <body
    style="margin: 0; background: #000; overflow: hidden; cursor: none; user-select: none"
  ></body>
</html>
