<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · Watchroll</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>
      <div class="brand">Watchroll</div>
      <h1>Privacy</h1>
      <p>Watchroll has no account, no ads and no analytics. It doesn't collect personal data.</p>
    </header>
    <main>
      <h2>What stays on your phone</h2>
      <dl>
        <dt>Your watches</dt>
        <dd>
          The list, thumbnails, backups and undo data are kept in Watchroll's own storage. Uninstalling Watchroll
          deletes them, and leaves the watches in WatchMaker as they are.
        </dd>
        <dt>FTP password and purchase token</dt>
        <dd>Both are encrypted with a key in Android's keystore.</dd>
        <dt>Photos</dt>
        <dd>
          Watchroll sees only the photo that you pick for a photo watch. The cropped copy has no location or camera
          data.
        </dd>
      </dl>

      <h2>What uses a network</h2>
      <dl>
        <dt>Popular posts</dt>
        <dd>
          Watchroll downloads the feed, its pictures and the watches that you choose. The requests say nothing about you
          or your collection. Like any web server, the feed's sees your IP address.
        </dd>
        <dt>FTP</dt>
        <dd>
          Your login and your watches go only to the server that you enter in Setup. With the host
          <code>127.0.0.1</code> they never leave the phone. Plain FTP isn't encrypted, so use another host only on a
          network that you trust.
        </dd>
        <dt>Premium</dt>
        <dd>The app store handles payment. Watchroll never sees your payment details.</dd>
        <dt>Sharing</dt>
        <dd>A watch or a backup goes to another app only when you share it or save a copy.</dd>
      </dl>
    </main>
    <footer>
      Watchroll is independent and not endorsed by the maker of WatchMaker. <a href="ftp-help.html">FTP help</a>
    </footer>
  </body>
</html>
