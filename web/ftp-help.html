<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>FTP help · Watchroll</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>
      <div class="brand">Watchroll</div>
      <h1>Reach your watches over FTP</h1>
      <p>
        Since Android 11, apps can't open each other's files by themselves. A file manager on the same phone can serve
        WatchMaker's folder to Watchroll. This needs no computer and no internet.
      </p>
    </header>
    <main>
      <h2>Set it up</h2>
      <ol>
        <li>
          Install a file manager that has an FTP server, such as Material Files, and allow it to access all files.
        </li>
        <li>
          In its FTP server settings, turn anonymous login off, <strong>set a user name and a password</strong>, and
          allow writing. Let it serve your internal storage.
        </li>
        <li>Start the server. Use <strong>plain FTP</strong>: Watchroll doesn't speak FTPS (TLS) or SFTP.</li>
        <li>
          In Watchroll's Setup, choose FTP. Keep the host <code>127.0.0.1</code>, which means this phone, even if the
          file manager shows a Wi-Fi address. Enter the port, user name and password.
        </li>
        <li>
          Leave the base path at <code>/</code> and tap <strong>Test connection</strong>. Watchroll looks for the
          <code>BeautifulWatches</code> folder by itself.
        </li>
      </ol>
      <p class="notice">
        <strong>Stop the server when you're done.</strong> While it runs, other devices on your Wi-Fi can reach it too,
        and plain FTP isn't encrypted. Material Files lets anyone in until you turn anonymous login off.
      </p>

      <h2>File managers and servers</h2>
      <dl>
        <dt>Material Files</dt>
        <dd>Port <code>2121</code>. It lists the hidden files in which WatchMaker keeps its images.</dd>
        <dt>SwiFTP (FTP Server)</dt>
        <dd>
          Port <code>2121</code>. It lists hidden files. Use version 3.6.0 or later: earlier ones can report a rename
          that didn't happen.
        </dd>
        <dt>Amaze File Manager</dt>
        <dd>
          Port <code>2211</code>. Turn its secure connection off first, because it starts with TLS. It lists hidden
          files only on request, which Watchroll makes.
        </dd>
        <dt>primitive ftpd</dt>
        <dd>Port <code>12345</code>. Versions from before December 2026 list hidden files only on request.</dd>
        <dt>MiXplorer, X-plore, Cx, Solid Explorer</dt>
        <dd>
          We don't know how their servers behave. Test connection shows whether listing, writing and renaming work.
        </dd>
      </dl>

      <h2>If it doesn't work</h2>
      <dl>
        <dt>“File manager not reachable”</dt>
        <dd>
          The server is stopped, uses another port, or has TLS on. Some servers also stop answering when the screen
          turns off. Start it again and return to Watchroll, which reconnects and repairs an interrupted change.
        </dd>
        <dt>“Check FTP user/password”</dt>
        <dd>The server refused the login. Capital letters count. Restart the server after you change its password.</dd>
        <dt>“Can't find the WatchMaker folder”</dt>
        <dd>
          Open WatchMaker once, then look for <code>BeautifulWatches</code> in the file manager. Enter its path, as seen
          from the server's home folder, as the base path. A server reaches only what its own app can: for a folder in
          <code>Android/data</code>, the file manager needs root, Shizuku or an earlier folder grant.
        </dd>
        <dt>The test can't write or rename</dt>
        <dd>Allow writing in the server's settings, and check that the phone has free space.</dd>
      </dl>
    </main>
    <footer>
      Watchroll is independent and not endorsed by the maker of WatchMaker or of any file manager. The notes on file
      managers come from their published source code. <a href="privacy.html">Privacy</a>
    </footer>
  </body>
</html>
