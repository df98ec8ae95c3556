const channel = new BroadcastChannel('signal');
const currentSignal: string = await (await fetch('/signal')).json();

for (const input of Array.from(document.querySelectorAll('input'))) {
  input.checked = input.value === currentSignal;
  input.addEventListener('change', async () => {
    await fetch(`/signal/${input.value}`, { method: 'PUT' });
    channel.postMessage(input.value);
  });
}

export {};
