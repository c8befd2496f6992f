// Each of these declares a kind of write as it loads.
import '../favorites/changes';
import '../reviews/publish';
