<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Feltvern preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="controlPanel.css" />
    <script src="controlPanel.js" defer></script>
  </head>
  <body>
    <iframe id="phone" title="Phone" src="app.html"></iframe>
    <form id="panel">
      <h1>Simulated phone</h1>
      <fieldset>
        <legend>Conditions</legend>
        <label><input type="checkbox" name="isOnline" /> Online</label>
        <label
          ><input type="checkbox" name="isActive" /> App in foreground</label
        >
        <label
          ><input type="checkbox" name="isStorageFull" /> Storage full</label
        >
        <label
          >Text size
          <select name="fontScale">
            <option value="1">100 %</option>
            <option value="1.15">115 %</option>
            <option value="1.3">130 %</option>
            <option value="1.5">150 %</option>
            <option value="2">200 %</option>
          </select></label
        >
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        <label><input type="checkbox" name="isCameraAllowed" /> Camera</label>
        <label
          ><input type="checkbox" name="isLocationAllowed" /> Location</label
        >
        <label
          ><input type="checkbox" name="areNotificationsAllowed" />
          Notifications</label
        >
      </fieldset>
      <fieldset>
        <legend>Position (empty for no fix)</legend>
        <label>Latitude <input type="number" step="any" name="lat" /></label>
        <label>Longitude <input type="number" step="any" name="lng" /></label>
        <label>Accuracy, m <input type="number" name="accuracyM" /></label>
      </fieldset>
      <fieldset>
        <legend>Clock and scanner</legend>
        <label
          >Hours ahead <input type="number" step="any" name="clockOffsetHours"
        /></label>
        <label>Scanned code <input name="scannedCode" /></label>
      </fieldset>
      <fieldset>
        <legend>Notifications</legend>
        <div id="notifications"></div>
      </fieldset>
      <fieldset>
        <legend>Shared files</legend>
        <div id="sharedFiles"></div>
      </fieldset>
    </form>
  </body>
</html>
