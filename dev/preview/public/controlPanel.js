const HOUR_MS = 3_600_000;

const panel = document.getElementById('panel');
const checkboxes = [...panel.querySelectorAll('[type=checkbox]')];
const {lat, lng, accuracyM, clockOffsetHours, scannedCode, fontScale} =
  panel.elements;

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function readControls() {
  const position = {
    lat: lat.valueAsNumber,
    lng: lng.valueAsNumber,
    accuracyM: Number(accuracyM.value),
  };
  return {
    ...Object.fromEntries(checkboxes.map(({name, checked}) => [name, checked])),
    position: lat.value && lng.value ? position : null,
    clockOffsetMs: Number(clockOffsetHours.value) * HOUR_MS,
    scannedCode: scannedCode.value,
    fontScale: Number(fontScale.value),
  };
}

function renderControls(device) {
  const state = device.getState();
  for (const checkbox of checkboxes) {
    checkbox.checked = state[checkbox.name];
  }
  for (const input of [lat, lng, accuracyM]) {
    input.value = state.position?.[input.name] ?? '';
  }
  clockOffsetHours.value = state.clockOffsetMs / HOUR_MS;
  scannedCode.value = state.scannedCode;
  fontScale.value = state.fontScale;
  document.getElementById('notifications').replaceChildren(
    ...state.notifications.map(({id, date, text}) =>
      createElement('button', {
        type: 'button',
        textContent: `${new Date(date).toLocaleString()}: ${text}`,
        onclick: () => device.setState({tappedNotification: {id}}),
      }),
    ),
  );
  document.getElementById('sharedFiles').replaceChildren(
    ...state.sharedFiles.map(({fileName, mimeType, text, base64}) =>
      createElement('a', {
        textContent: fileName,
        download: fileName,
        href: base64
          ? `data:${mimeType};base64,${base64}`
          : URL.createObjectURL(new Blob([text], {type: mimeType})),
      }),
    ),
  );
}

document.getElementById('phone').addEventListener('load', event => {
  const device = event.target.contentWindow.previewDevice;
  panel.onchange = () => device.setState(readControls());
  device.subscribe('*', () => renderControls(device));
  renderControls(device);
});
