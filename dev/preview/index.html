<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Towboard preview</title>
  <style>
    :root {
      color-scheme: light dark;
      font-family: system-ui, sans-serif;
    }
    body {
      margin: 0;
      min-height: 100vh;
      display: flex;
      flex-wrap: wrap;
      gap: 32px;
      align-items: center;
      justify-content: center;
    }
    iframe {
      width: 360px;
      height: min(760px, 100vh);
      border: 0;
      border-radius: 20px;
      outline: 8px solid #39414d;
    }
    fieldset {
      display: grid;
      gap: 12px;
      padding: 16px;
      border-radius: 8px;
    }
  </style>
  <iframe
    title="Phone"
    src="phone.html"
    allow="geolocation; clipboard-read; clipboard-write"
  ></iframe>
  <fieldset>
    <legend>Signal</legend>
    <label><input type="radio" name="signal" value="online" /> Online</label>
    <label><input type="radio" name="signal" value="slow" /> Slow</label>
    <label><input type="radio" name="signal" value="offline" /> Offline</label>
  </fieldset>
  <script type="module" src="signalControl.ts"></script>
</html>
