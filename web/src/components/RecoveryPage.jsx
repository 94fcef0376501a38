import ReloadButton from './ReloadButton.jsx';

export default function RecoveryPage() {
  return (
    <main className="recovery">
      <div className="card">
        <div role="alert">
          <h1 className="title">Something went wrong</h1>
          <p className="lead">Any call has ended and your microphone is off.</p>
        </div>
        <ReloadButton />
      </div>
    </main>
  );
}
