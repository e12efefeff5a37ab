<!-- Made by npm run icons. -->
<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#007878</color>
    <color name="icon_ground">#101214</color>
</resources>
