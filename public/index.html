<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.png" />
    <style>
      /* The colours are the paper palette's, needed here before any script has run. */
      html,
      body,
      #root {
        height: 100%;
        /* A sideways swipe turns a slide; the browser must not take it for Back. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background: #ece6d6;
      }
      #root {
        display: flex;
      }
      #root * {
        scrollbar-width: thin;
        scrollbar-color: #8c8372 transparent;
      }
      /* The drag library bars a finger from scrolling its whole list; only a row's grip should. */
      #slide-list {
        touch-action: pan-y !important;
      }
      #slide-list [id^='grip-'] {
        touch-action: none;
      }
      /* A page inherits this from the gestures around it, and any other value slows its paints. */
      @media not (any-pointer: coarse) {
        #root :has(iframe) {
          touch-action: auto !important;
        }
      }
      /* Each paragraph takes its own direction, as it does on a phone. */
      #root [role='region'] [dir='auto'] {
        unicode-bidi: plaintext;
      }
      /* Notes grow with their text, as they do on a phone. */
      #root textarea {
        field-sizing: content;
      }
      /* The still that hides a web page while it draws a wider crop. */
      ::view-transition {
        pointer-events: none;
      }
      ::view-transition-group(root) {
        animation-duration: 150ms;
      }
      ::view-transition-old(root) {
        z-index: 1;
      }
      ::view-transition-old(root),
      ::view-transition-new(root) {
        animation: none;
      }
      /* Inset, so that no scrolling parent cuts it off; two-tone, so that it shows on any button. */
      #root :focus-visible:not([role='dialog']) {
        outline: 2px solid #d92e3a;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 3px #ece6d6;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
