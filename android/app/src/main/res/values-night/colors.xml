<!-- Made by npm run icons. -->
<resources>
    <color name="page">#101214</color>
    <color name="accent">#40E0D0</color>
    <color name="icon_ground">#101214</color>
</resources>
