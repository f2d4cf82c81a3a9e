/* eslint-env browser */

const form = document.querySelector('form');
const display = document.querySelector('#display');
const couponList = document.querySelector('#coupons');

const REFUSALS = {
  invalidInput: 'A card number has 16 digits.',
  cardNotFound: 'There is no such card.',
  cardNotLinked: 'This card is not linked to the app, so it has no coupons.',
  cardSuspended: 'This card is suspended.',
  cardReplaced: 'This card has been replaced.',
};

async function send(path, fields) {
  const response = await fetch(path, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({
      ...Object.fromEntries(new FormData(form)),
      ...fields,
    }),
  });
  const reply = await response.json();
  if (!response.ok) {
    throw new Error(reply.message ?? REFUSALS[reply.reason] ?? reply.reason);
  }
  return reply;
}

async function order(button) {
  const action = button.value;
  const card = await send(
    '/till',
    action === 'newCard' ? {action, cardNumber: undefined} : {action},
  );
  form.cardNumber.value = card.cardNumber;
  const yen = card.balanceYen.toLocaleString('en');
  return `${button.textContent}: done\n${card.cardNumber} · ${card.status} · ¥${yen} · ${card.pointBalance} points`;
}

function couponChoice({id, title, discountText}) {
  const box = Object.assign(document.createElement('input'), {
    type: 'checkbox',
    name: 'couponIds',
    value: id,
    checked: true,
  });
  const label = document.createElement('label');
  label.append(box, ` ${title} (${discountText})`);
  return label;
}

async function findCoupons() {
  const {coupons} = await send('/till/coupons');
  couponList.replaceChildren(...coupons.map(couponChoice));
  return `Coupons ready at this store: ${coupons.length}`;
}

async function applyCoupons() {
  const couponIds = new FormData(form).getAll('couponIds');
  if (couponIds.length === 0) {
    throw new Error('Find the coupons first, and tick those to apply.');
  }
  const {coupons} = await send('/till/claims', {
    saleId: `sale-${Date.now()}`,
    couponIds,
  });
  couponList.replaceChildren();
  const applied = coupons.map(
    ({title, discountText}) => `${title} (${discountText})`,
  );
  return [`Applied ${coupons.length} of ${couponIds.length}`, ...applied].join(
    '\n',
  );
}

form.addEventListener('submit', async event => {
  event.preventDefault();
  const act = {findCoupons, applyCoupons}[event.submitter.value] ?? order;
  try {
    display.textContent = await act(event.submitter);
    display.className = '';
  } catch (error) {
    display.textContent = error.message;
    display.className = 'refused';
  }
});

fetch('/till/stores')
  .then(response => response.json())
  .then(stores => {
    form.storeId.append(...stores.map(({id, name}) => new Option(name, id)));
  });
