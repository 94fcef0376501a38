import { Globe, Server, ShieldCheck, Siren } from 'lucide-react';

import IconTile from './IconTile.jsx';

const TOPICS = [
  {
    icon: Siren,
    title: 'No emergency calls',
    text: 'This page reaches only Fiveline numbers. In an emergency, call the emergency services from a phone.',
  },
  {
    icon: ShieldCheck,
    title: 'Compare the code',
    text: "You'll both see six characters. Read them to each other. If they differ, someone may be listening: hang up.",
  },
  {
    icon: Server,
    title: 'What the servers see',
    text: "Fiveline's servers and Google, which hosts them, see your IP address, the number you call and when. They can't hear the call.",
  },
  {
    icon: Globe,
    title: 'You are trusting this site',
    text: 'The encryption runs in this page, so whoever serves it could change it. Your browser remembers the visit, though not the number, unless you use a private window.',
  },
];

export default function PrivacySection() {
  return (
    <section className="privacy" aria-labelledby="privacy-title">
      <h2 id="privacy-title" className="title">
        Before you call
      </h2>
      <ul>
        {TOPICS.map(({ icon, title, text }) => (
          <li key={title}>
            <IconTile icon={icon} tone="neutral" />
            <h3>{title}</h3>
            <p>{text}</p>
          </li>
        ))}
      </ul>
    </section>
  );
}
