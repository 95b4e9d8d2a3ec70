import { LibraryPage } from './pages/library/library-page.jsx'
import { SearchPage } from './pages/library/search-page.jsx'
import { ReceivePage } from './pages/receive/receive-page.jsx'
import { SendSetupPage } from './pages/send/send-setup-page.jsx'
import { SessionPage } from './pages/send/session-page.jsx'
import { RemoteBrowserPage } from './pages/servers/remote-browser-page.jsx'
import { ServerFormPage } from './pages/servers/server-form-page.jsx'
import { ServersPage } from './pages/servers/servers-page.jsx'
import { SettingsPage } from './pages/settings/settings-page.jsx'
import { ViewerPage } from './pages/viewer/viewer-page.jsx'
import { Path } from './paths.js'

export const routes = [
  { path: Path.LIBRARY, Component: LibraryPage },
  { path: Path.DIRECTORY, Component: LibraryPage },
  { path: Path.SEARCH, Component: SearchPage },
  { path: Path.VIEWER, Component: ViewerPage },
  { path: Path.SEND, Component: SendSetupPage },
  { path: Path.SEND_SESSION, Component: SessionPage },
  { path: Path.RECEIVE, Component: ReceivePage },
  { path: Path.SERVERS, Component: ServersPage },
  { path: Path.ADD_SERVER, Component: ServerFormPage },
  { path: Path.EDIT_SERVER, Component: ServerFormPage },
  { path: Path.REMOTE_BROWSER, Component: RemoteBrowserPage },
  { path: Path.SETTINGS, Component: SettingsPage }
]
