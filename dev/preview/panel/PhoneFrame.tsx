import type { ReactNode } from 'react';
import type { Phone } from './phones';

export function PhoneFrame({ phone }: { phone: Phone }): ReactNode {
  const url = `/phone.html?name=${phone.name}`;
  return (
    <div>
      <h2>
        {phone.label} <a href={url}>Full window</a>
      </h2>
      <div className="phone">
        <iframe
          name={phone.name}
          title={phone.label}
          src={url}
          allow="autoplay; camera; microphone"
        />
      </div>
    </div>
  );
}
