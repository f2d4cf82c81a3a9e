<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nazuna dev till</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      body {
        max-width: 36rem;
        margin: 1.5rem auto;
        padding: 0 1rem;
      }
      fieldset {
        margin: 0 0 1rem;
        border: 1px solid gray;
        border-radius: 8px;
        min-width: 0;
      }
      label {
        display: block;
        margin-bottom: 0.5rem;
      }
      button,
      select,
      input:not([type='checkbox']) {
        font: inherit;
        min-height: 44px;
        padding: 0 0.75rem;
        margin-bottom: 0.25rem;
        box-sizing: border-box;
      }
      select,
      input:not([type='checkbox']) {
        width: 100%;
      }
      #display {
        position: sticky;
        top: 0;
        min-height: 3em;
        padding: 0.75rem 1rem;
        border-radius: 8px;
        background: #14432a;
        color: white;
        white-space: pre-line;
      }
      #display.refused {
        background: #8c1d18;
      }
    </style>
    <script src="/till/till.js" defer></script>
  </head>
  <body>
    <h1>Nazuna dev till</h1>
    <p id="display" role="status">Enter or scan a card number.</p>
    <form>
      <fieldset>
        <legend>Card</legend>
        <label
          >Store
          <select name="storeId"></select
        ></label>
        <label
          >Card number
          <input
            name="cardNumber"
            inputmode="numeric"
            autocomplete="off"
            autofocus
        /></label>
        <!-- A scanner ends with Enter, which presses the form's first button. -->
        <button value="look">Look up</button>
        <button value="suspend">Suspend</button>
        <button value="resume">Resume</button>
        <button value="replace">Replace</button>
        <button value="newCard">New plastic card</button>
      </fieldset>
      <fieldset>
        <legend>Money and points</legend>
        <label
          >Amount <input name="amount" inputmode="numeric" value="3000"
        /></label>
        <button value="charge">Charge</button>
        <button value="pay">Pay</button>
        <button value="earnPoints">Earn points</button>
        <button value="usePoints">Use points</button>
      </fieldset>
      <fieldset>
        <legend>Coupons</legend>
        <div id="coupons"></div>
        <button value="findCoupons">Find coupons</button>
        <button value="applyCoupons">Apply coupons</button>
      </fieldset>
    </form>
  </body>
</html>
