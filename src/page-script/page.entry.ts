// Runs at the start of every document in the app's views.
import { connect } from './surface'

connect()
