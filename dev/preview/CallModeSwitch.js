import { isLoopbackEnabled, setLoopbackEnabled } from '../browser/call/callMode';

export function CallModeSwitch({ onChange }) {
  function handleChange(event) {
    setLoopbackEnabled(event.target.checked);
    onChange();
  }

  return (
    <section>
      <h2>Live lessons</h2>
      <label className="card">
        <input type="checkbox" defaultChecked={isLoopbackEnabled()} onChange={handleChange} />{' '}
        <b>Try a lesson alone</b>
        <small>
          A simulated tutor or student joins and sends your own video back. Leave this off to join
          as the other person from a private window.
        </small>
      </label>
    </section>
  );
}
