<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Aglow preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: PlusJakartaSans-Medium;
        src: url(/static/fonts/PlusJakartaSans-Medium.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-SemiBold;
        src: url(/static/fonts/PlusJakartaSans-SemiBold.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-Bold;
        src: url(/static/fonts/PlusJakartaSans-Bold.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-ExtraBold;
        src: url(/static/fonts/PlusJakartaSans-ExtraBold.ttf);
      }
      html {
        height: 100%;
        background: #2a292e;
        color-scheme: dark;
      }
      /* The transform keeps dialogs and sheets inside the phone-sized column. */
      body {
        display: flex;
        flex-direction: column;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        background: #131313;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        flex: 1;
        min-height: 0;
      }
      #mailed-code:not([hidden]),
      #test-logins:not([hidden]) {
        display: flex;
        align-items: center;
        gap: 4px;
        padding: 4px 8px;
        background: #2a292e;
        font: 11px PlusJakartaSans-SemiBold;
      }
      #test-logins button {
        flex: auto;
        min-height: 32px;
        border: 0;
        border-radius: 16px;
        background: #131313;
        font: inherit;
        cursor: pointer;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      input:focus,
      textarea:focus,
      [tabindex='-1']:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <aside id="test-logins" aria-label="Test logins" hidden><span>Test login</span></aside>
    <aside id="mailed-code" aria-label="Development mail" hidden></aside>
    <div id="root"></div>
    <script>
      // Metro refuses the fonts and the face detector to every origin but localhost.
      if (['127.0.0.1', '[::1]', '0.0.0.0'].includes(location.hostname)) {
        location.replace(location.href.replace(location.hostname, 'localhost'));
      }
    </script>
    <script src="/static/settings.js"></script>
    <script src="/static/sql/sql-wasm.js"></script>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
