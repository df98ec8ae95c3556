<!doctype html>
<title>Signing in</title>
<script>
  new BroadcastChannel('sign-in').postMessage(location.search);
  window.close();
</script>
