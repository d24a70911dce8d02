/** From the kit's palette, which services may not import. A test keeps the two equal. */
export const widgetColours = {
  dusk: '#102442',
  cream: '#e8dcc7',
  muted: '#A9BCC7',
  paper: '#faf8f4',
  action: '#C7391A',
  earned: '#f7a44b',
};

export type WidgetColours = typeof widgetColours;
