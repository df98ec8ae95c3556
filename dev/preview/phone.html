<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Towboard</title>
  <div id="root"></div>
  <script type="module" src="phone.tsx"></script>
</html>
