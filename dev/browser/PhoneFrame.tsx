import type { CSSProperties, ReactElement } from 'react';

export const MAX_PHONE_WIDTH = 500;

const pageStyle: CSSProperties = {
  flex: 1,
  display: 'grid',
  placeItems: 'center',
  background: '#E8E1D7',
};

const frameStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 48px)',
  border: '10px solid #211C17',
  borderRadius: 36,
  boxShadow: '0 24px 60px #211C1740',
};

/** Loads this page again in an iframe, so that the app measures a phone-sized window. */
export function PhoneFrame(): ReactElement {
  return (
    <div style={pageStyle}>
      <iframe title="Keeper" src={location.href} style={frameStyle} />
    </div>
  );
}
