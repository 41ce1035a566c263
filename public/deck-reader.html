<!doctype html>
<meta charset="utf-8" />
<title>Presentation file reader</title>
<script src="/scripts/deck-reader.js"></script>
