<!doctype html>
<html lang="en">
  <title>Signed in</title>
  <script>
    new BroadcastChannel("signed-in").postMessage(location.href);
    close();
  </script>
</html>
