<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test checkout</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f4f5f9;
        --surface: #ffffff;
        --text: #1b1f36;
        --muted: #5a6078;
        --border: #dcdfea;
        --action: #3d46c4;
        --on-action: #ffffff;
        --danger: #b3261e;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #15172a;
          --surface: #20233b;
          --text: #eceef7;
          --muted: #a9aec7;
          --border: #383c5c;
          --action: #aab1ff;
          --on-action: #15172a;
          --danger: #ffb4ab;
        }
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          15px/1.45 system-ui,
          sans-serif;
      }
      main {
        display: grid;
        gap: 12px;
        max-width: 400px;
        margin: 0 auto;
        padding: 24px 20px;
      }
      h1,
      p,
      dl,
      dd {
        margin: 0;
      }
      h1 {
        font-size: 40px;
        line-height: 1.2;
      }
      header {
        padding: 8px 0 12px;
        text-align: center;
      }
      p,
      dt {
        color: var(--muted);
      }
      p {
        text-align: center;
      }
      dl {
        margin-bottom: 8px;
        padding: 0 16px;
        border: 1px solid var(--border);
        border-radius: 12px;
        background: var(--surface);
      }
      dl div {
        display: flex;
        justify-content: space-between;
        padding: 14px 0;
      }
      dl div + div {
        border-top: 1px solid var(--border);
      }
      dd {
        font-weight: 600;
      }
      button {
        min-height: 50px;
        border: 1px solid var(--border);
        border-radius: 12px;
        background: var(--surface);
        color: var(--danger);
        font: inherit;
        font-weight: 700;
        cursor: pointer;
      }
      button[value='approve'] {
        border: 0;
        background: var(--action);
        color: var(--on-action);
      }
      button:active {
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        <p>Pay Rehal</p>
        <h1>{{amount}}</h1>
      </header>
      <dl>
        <div>
          <dt>For</dt>
          <dd>Quran tutoring</dd>
        </div>
        <div>
          <dt>Card</dt>
          <dd>Test card •••• 4242</dd>
        </div>
      </dl>
      <button type="button" value="approve">Approve</button>
      <button type="button" value="decline">Decline</button>
      <p role="status">This is a test checkout. No money moves.</p>
    </main>
    <script type="module">
      const statusLine = document.querySelector('[role=status]');

      async function submitOutcome(outcome) {
        const response = await fetch(location.href, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ outcome }),
        });
        if (!response.ok) throw new Error(`checkout returned status ${response.status}`);
        const { returnUrl } = await response.json();
        statusLine.textContent = 'Returning to Rehal…';
        if (window.parent === window) location.assign(returnUrl);
        else window.parent.postMessage({ type: 'rehal-checkout-return', outcome }, '*');
      }

      for (const button of document.querySelectorAll('button')) {
        button.addEventListener('click', () =>
          submitOutcome(button.value).catch(() => {
            statusLine.textContent = 'That did not go through. Please try again.';
          }),
        );
      }
    </script>
  </body>
</html>
