<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sandbox carrier</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/sandbox/style.css" />
    <script type="module" src="/sandbox/main.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Sandbox carrier</h1>
        <p class="muted">Play your customers. No call or text leaves this machine.</p>
      </div>
      <a class="button tinted" href="/app/" target="_blank">Open the app</a>
    </header>
    <p id="trouble" class="banner" role="alert" hidden></p>
    <main>
      <section aria-labelledby="phones-title">
        <h2 id="phones-title">Outside phones</h2>
        <div id="phones"></div>
        <form id="add" class="card">
          <label for="new-number">Another phone’s number</label>
          <div class="row">
            <input id="new-number" type="tel" placeholder="+44 7400 123456" autocomplete="off" required />
            <button class="tinted">Add phone</button>
          </div>
          <p id="add-problem" class="problem" role="alert"></p>
          <p class="muted">Add your own number to try forwarding. A number with no phone here answers with an echo.</p>
        </form>
      </section>
      <aside>
        <h2>Carrier faults</h2>
        <div id="switches" class="card list">
          <label>Refuse purchases <input type="checkbox" role="switch" name="refusePurchases" /></label>
          <label>Fail outgoing calls <input type="checkbox" role="switch" name="failCalls" /></label>
          <label>Fail outgoing texts <input type="checkbox" role="switch" name="failTexts" /></label>
        </div>
        <h2>Mailbox</h2>
        <div id="letters" class="card list" data-empty="Invitations and password resets arrive here."></div>
      </aside>
    </main>
    <datalist id="numbers"></datalist>

    <template id="phone">
      <article class="card phone" data-phase="idle">
        <div class="row">
          <h3></h3>
          <button class="remove plain">Remove</button>
        </div>
        <div class="screen" role="status">
          <p class="phase"></p>
          <p class="remote"></p>
          <p class="note"></p>
        </div>
        <p class="problem" role="alert"></p>
        <form class="dial">
          <label>Business number <input name="to" type="tel" list="numbers" autocomplete="off" required /></label>
          <button class="go">Call</button>
        </form>
        <div class="keypad" role="group" aria-label="Keypad"></div>
        <div class="row actions">
          <button class="reject stop">Reject</button>
          <button class="answer go">Answer</button>
          <button class="hang-up stop">Hang up</button>
        </div>
        <div class="list options">
          <label>Withhold my number <input name="withheld" type="checkbox" role="switch" /></label>
          <label>
            When called
            <select name="behaviour">
              <option value="rings">Ring</option>
              <option value="busy">Busy</option>
              <option value="off">Switched off</option>
              <option value="voicemail">Own voicemail</option>
            </select>
          </label>
        </div>
        <div class="texts" role="log" aria-label="Texts" tabindex="0" data-empty="No texts yet."></div>
        <form class="compose row">
          <input name="body" aria-label="Text message" placeholder="Text the business" maxlength="1600" required />
          <button class="tinted">Send</button>
        </form>
        <audio autoplay></audio>
      </article>
    </template>
  </body>
</html>
