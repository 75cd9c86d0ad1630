// A phone-sized window runs the app. A wide one frames this same page beside the panel.
const MIN_PANEL_LAYOUT_WIDTH = 760;

if (window.innerWidth >= MIN_PANEL_LAYOUT_WIDTH) {
  import('./panel/panel.js');
} else {
  document.body.append(
    Object.assign(document.createElement('script'), {src: '/app.js'}),
  );
}
